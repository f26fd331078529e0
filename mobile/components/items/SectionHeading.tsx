import { AppText } from '@/components/ui/AppText';

import { headingOver } from './wording';

interface SectionHeadingProps {
  item: { section: string };
  /** The item above it, if one is shown. */
  previous: { section: string } | undefined;
}

/** Stands above the first item of each section, and shows nothing above any other. */
export function SectionHeading({ item, previous }: SectionHeadingProps) {
  const heading = headingOver(item, previous);
  if (!heading) return null;
  return (
    <AppText role="heading" aria-level={3} kind="small" tone="teal" bold>
      {heading}
    </AppText>
  );
}
