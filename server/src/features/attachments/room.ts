import type { FileOwner } from '@tender/models';

import { storageFull } from '../../platform/refusal';
import type { Context } from '../../purchase/context';

export async function requireRoom(
  { room }: Context,
  ownerType: FileOwner['ownerType'],
  incomingBytes: number,
): Promise<void> {
  if (!(await room.fits(ownerType, incomingBytes))) throw storageFull();
}
