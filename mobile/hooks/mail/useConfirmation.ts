import { useLookup } from '@/hooks/core/useLookup';
import { useTask } from '@/hooks/core/useTask';
import { deviceTimeZone } from '@/services/device/locale';
import { mailCalls } from '@/services/entities/mail';
import { refreshAll } from '@/stores/cache';
import type { Remote, Task } from '@/utils/viewState';

/** Confirms the address that this token was mailed to, as soon as it is shown. */
export const useConfirmation = (token: string): Remote<'confirmed'> =>
  useLookup<'confirmed'>(token, async () => {
    await mailCalls.confirm({ token, timeZone: deviceTimeZone() });
    // The account may have been read just before, and a poll that starts just after reports no change.
    refreshAll();
    return 'confirmed';
  });

export const useConfirmationResend = (): Task =>
  useTask(mailCalls.resendConfirmation, { done: 'A new link is on its way', toast: true });
