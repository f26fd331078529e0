import type { Attachment } from '@tender/models';
import { useState } from 'react';

import { useTask } from '@/hooks/core/useTask';
import { deviceFiles } from '@/services/device/files';
import type { RemoteFile } from '@/services/device/types';
import type { FileOpening } from '@/utils/fileState';

/** Opens one file at a time, from where `locate` says it is. */
export function useDownload(locate: (file: Attachment) => RemoteFile): FileOpening {
  const [download, setDownload] = useState<{ id: string; share: number }>();
  const { run, busy } = useTask(
    (file: Attachment) => {
      const onBytes = (bytes: number): void => setDownload({ id: file.id, share: bytes / file.sizeBytes });
      onBytes(0);
      return deviceFiles.open(locate(file), onBytes);
    },
    { toast: true, readOnly: true },
  );
  return { open: run, progressOf: ({ id }) => (busy && download?.id === id ? download.share : undefined) };
}
