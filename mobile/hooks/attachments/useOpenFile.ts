import type { Attachment, ComparedBid } from '@tender/models';
import { useState } from 'react';

import { useTask } from '@/hooks/core/useTask';
import { deviceFiles } from '@/services/device/files';
import { attachmentCalls } from '@/services/entities/attachments';
import type { FileOpening } from '@/utils/fileState';

/** Every bidder calls its file "Offer.pdf", so a file of one of `bids` is saved with its supplier's name in front. */
export function useOpenFile(bids: ComparedBid[] = []): FileOpening {
  const [download, setDownload] = useState<{ id: string; share: number }>();
  const { run, busy } = useTask(
    (file: Attachment) => {
      const onBytes = (bytes: number): void => setDownload({ id: file.id, share: bytes / file.sizeBytes });
      onBytes(0);
      const supplier = bids.find(({ id }) => id === file.ownerId)?.supplier;
      const fileName = supplier ? `${supplier.orgName} - ${file.fileName}` : file.fileName;
      return deviceFiles.open(attachmentCalls.file({ ...file, fileName }), onBytes);
    },
    { toast: true, readOnly: true },
  );
  return { open: run, progressOf: ({ id }) => (busy && download?.id === id ? download.share : undefined) };
}
