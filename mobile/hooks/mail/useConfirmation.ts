import { useLookup } from '@/hooks/core/useLookup';
import { useTask } from '@/hooks/core/useTask';
import { deviceTimeZone } from '@/services/device/locale';
import { mailCalls } from '@/services/entities/mail';
import type { Remote, Task } from '@/utils/viewState';

/** Confirms the address that this token was mailed to, as soon as it is shown. */
export const useConfirmation = (token: string): Remote<'confirmed'> =>
  useLookup(token, () => mailCalls.confirm({ token, timeZone: deviceTimeZone() }).then(() => 'confirmed'));

export const useConfirmationResend = (): Task =>
  useTask(mailCalls.resendConfirmation, { done: 'A new link is on its way', toast: true });
