import type { Attachment } from '@tender/models';
import { useState } from 'react';

import { useTask } from '@/hooks/core/useTask';
import { deviceFiles } from '@/services/device/files';
import { attachmentCalls } from '@/services/entities/attachments';
import type { FileOpening } from '@/utils/fileState';

export function useOpenFile(): FileOpening {
  const [download, setDownload] = useState<{ id: string; share: number }>();
  const { run, busy } = useTask(
    (file: Attachment) => {
      const onBytes = (bytes: number): void => setDownload({ id: file.id, share: bytes / file.sizeBytes });
      onBytes(0);
      return deviceFiles.open(attachmentCalls.file(file), onBytes);
    },
    { toast: true, readOnly: true },
  );
  return { open: run, progressOf: ({ id }) => (busy && download?.id === id ? download.share : undefined) };
}
