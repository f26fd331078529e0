import { quoted, type RowRemark } from '@tender/models';
import { useState } from 'react';

import { LinkButton } from '@/components/buttons/LinkButton';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import type { Tone } from '@/styles/tokens';

const FIRST = 3;
const MORE = 50;

interface RowRemarksProps {
  title: string;
  tone: Tone;
  remarks: (RowRemark & { text?: string })[];
}

/** Names rows of a file, each with its reason. */
export function RowRemarks({ title, tone, remarks }: RowRemarksProps) {
  const [count, setCount] = useState(FIRST);
  if (remarks.length === 0) return null;
  return (
    <Callout tone={tone} title={`${title}: ${remarks.length}`}>
      {remarks.slice(0, count).map(({ row, message, text }, index) => (
        <AppText key={index} kind="small" tone={tone} numberOfLines={3}>
          Row {row}: {message} {text && quoted(text)}
        </AppText>
      ))}
      {remarks.length > count && (
        <LinkButton
          tone={tone}
          label={`Show ${Math.min(MORE, remarks.length - count)} more`}
          onPress={() => setCount(count + MORE)}
        />
      )}
    </Callout>
  );
}
