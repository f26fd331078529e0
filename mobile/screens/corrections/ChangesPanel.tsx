import type { OfferedTender } from '@tender/models';
import { useState } from 'react';

import { LinkButton } from '@/components/buttons/LinkButton';
import { Panel } from '@/components/data/Panel';
import { Lines } from '@/components/layout/Lines';
import { AppText } from '@/components/ui/AppText';
import { FailureNote } from '@/components/ui/FailureNote';
import { Spinner } from '@/components/ui/Spinner';
import { useCorrected } from '@/hooks/corrections/useCorrection';

import { changeLines, type ChangeLine } from './changeLines';

const FIRST_SHOWN = 8;
const MORE_SHOWN = 50;

function ChangeList({ lines }: { lines: ChangeLine[] }) {
  const [shown, setShown] = useState(FIRST_SHOWN);
  if (lines.length === 0) return <AppText kind="small">No change was found in the terms, items or file names.</AppText>;
  return (
    <>
      {lines.slice(0, shown).map(({ label, now, was }, index) => (
        <Lines key={index} gap="xs">
          <AppText kind="small" tone="amber" bold>
            {label}
          </AppText>
          <AppText>{now}</AppText>
          {was !== undefined && (
            <AppText kind="small" tone="secondary">
              Was: {was}
            </AppText>
          )}
        </Lines>
      ))}
      {lines.length > shown && (
        <LinkButton
          icon="expand-more"
          label={`Show more (${lines.length - shown} left)`}
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
    </>
  );
}

export function ChangesPanel({ tender }: { tender: OfferedTender }) {
  const { data, failure, reload } = useCorrected(tender);
  // The supplier may not be one who can read the earlier tender.
  if (failure?.problem?.code === 'not_found') return null;
  const waiting = failure ? <FailureNote failure={failure} onRetry={reload} /> : <Spinner />;
  return <Panel title="What changed">{data ? <ChangeList lines={changeLines(tender, data)} /> : waiting}</Panel>;
}
