import type { Bid } from '@tender/models';

import { Fact } from '@/components/data/Fact';
import { Lines } from '@/components/layout/Lines';
import { AppText } from '@/components/ui/AppText';
import { exactMomentText } from '@/utils/timeText';

/** The fingerprint is in groups of eight, so that two people can read it to each other. */
export function ReceiptStamp({ receipt }: { receipt: Bid['receipt'] }) {
  if (!receipt) return null;
  return (
    <Lines gap="xs">
      <Fact icon="verified" text={`Received ${exactMomentText(receipt.receivedAt)}`} />
      <AppText kind="tiny" tone="secondary" selectable>
        Fingerprint {receipt.fingerprint.replace(/.{8}(?!$)/g, '$& ')}
      </AppText>
      {receipt.passwordResetAt && (
        <Fact
          icon="lock-reset"
          text={`Made after the supplier's password was reset on ${exactMomentText(receipt.passwordResetAt)}`}
        />
      )}
    </Lines>
  );
}
