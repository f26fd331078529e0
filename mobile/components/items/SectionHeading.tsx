import { AppText } from '@/components/ui/AppText';

interface SectionHeadingProps {
  item: { section: string };
  /** The item above it, if one is shown. */
  previous: { section: string } | undefined;
}

/** Stands above the first item of each section, and shows nothing above any other. */
export function SectionHeading({ item: { section }, previous }: SectionHeadingProps) {
  if (section === (previous?.section ?? '')) return null;
  return (
    <AppText role="heading" aria-level={3} kind="small" tone="teal" bold>
      {section || 'Other items'}
    </AppText>
  );
}
