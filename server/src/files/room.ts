import type { FileOwner } from '@tender/models';

import type { Context } from '../core/context';
import { storageFull } from '../core/refusal';

export async function requireRoom(
  { room }: Context,
  ownerType: FileOwner['ownerType'],
  incomingBytes: number,
): Promise<void> {
  if (!(await room.fits(ownerType, incomingBytes))) throw storageFull();
}
