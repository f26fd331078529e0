import { DELETION_PENDING } from '@tender/models';

import { useUser } from './useUser';

/** For a button that bids or publishes: why it is blocked, if the account is waiting to be deleted. */
export const useDeletionBlock = (): string | null => (useUser()?.deletionRequestedAt ? DELETION_PENDING : null);
