import { isNamed } from '@/utils/errorKinds';
import { reportUnless } from '@/utils/report';

/** The user closed the sheet, it is open already, or the tap was too long ago. The message can still be copied. */
const wasNotShared = isNamed('AbortError', 'InvalidStateError', 'NotAllowedError');

/** Most desktop browsers have no share sheet. */
export const shareText: ((message: string) => Promise<unknown>) | undefined =
  'share' in navigator ? (text) => navigator.share({ text }).catch(reportUnless(wasNotShared)) : undefined;
