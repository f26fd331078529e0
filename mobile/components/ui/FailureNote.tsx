import { LinkButton } from '@/components/buttons/LinkButton';
import type { Failure } from '@/utils/failure';

import { Callout } from './Callout';

/** Offers Retry where trying again may help. */
export function FailureNote({ failure, onRetry }: { failure: Failure | undefined; onRetry?: () => void }) {
  if (!failure || failure.kind === 'dropped') return null;
  return (
    <Callout tone="red" text={failure.message}>
      {onRetry && failure.isPassing && <LinkButton label="Retry" icon="refresh" tone="red" onPress={onRetry} />}
    </Callout>
  );
}
