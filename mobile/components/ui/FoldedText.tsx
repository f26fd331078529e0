import { quoted } from '@tender/models';
import { useState } from 'react';

import { LinkButton } from '@/components/buttons/LinkButton';

import { AppText } from './AppText';

const FIRST_THREE_LINES = /^(?:.*\n){0,2}.*/u;
const MAX_FOLDED_CHARACTERS = 160;

/** A remark in a list. Of a long one, only the start is shown until the reader asks for more. */
export function FoldedText({ text, foldAt = MAX_FOLDED_CHARACTERS }: { text: string; foldAt?: number }) {
  const [unfolded, setUnfolded] = useState(false);
  const start = [...(FIRST_THREE_LINES.exec(text)?.[0] ?? '')].slice(0, foldAt).join('');
  const isLong = start !== text;
  return (
    <>
      <AppText kind="small" tone="secondary">
        {quoted(isLong && !unfolded ? `${start.trimEnd()}…` : text)}
      </AppText>
      {isLong && <LinkButton label={unfolded ? 'Show less' : 'Read all'} onPress={() => setUnfolded(!unfolded)} />}
    </>
  );
}
