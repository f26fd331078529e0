import { useTask } from '@/hooks/core/useTask';
import { mailCalls } from '@/services/entities/mail';
import type { Task } from '@/utils/viewState';

export const useConfirmationResend = (): Task =>
  useTask(mailCalls.resendConfirmation, { done: 'A new link is on its way', toast: true });
