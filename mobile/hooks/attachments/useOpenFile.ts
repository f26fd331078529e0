import type { Attachment } from '@tender/models';

import { useTask } from '@/hooks/core/useTask';
import { deviceFiles } from '@/services/device/files';
import { attachmentCalls } from '@/services/entities/attachments';
import type { Task } from '@/utils/viewState';

export function useOpenFile(): Task<[Attachment]> {
  return useTask((attachment) => deviceFiles.open(attachmentCalls.file(attachment)), { toast: true, readOnly: true });
}
