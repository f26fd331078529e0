import type { Reach } from '@tender/models';

import { useRemote } from '@/hooks/core/useRemote';
import { composeMail, type Letter } from '@/services/device/mailProgram';
import { inviteeCalls } from '@/services/entities/invitees';
import { toastProblem } from '@/utils/toast';

/** Who will not hear of a change to this tender, or undefined until that is known. */
export const useReach = (tenderId: string): Reach | undefined => useRemote(inviteeCalls.reach(tenderId)).data;

/** None of them sees the others. */
export async function writeToAll(addresses: string[], letter: Letter): Promise<void> {
  if (!(await composeMail(addresses, letter))) toastProblem('No mail program opened. Copy the addresses instead.');
}
