import type { Attachment, ComparedBid } from '@tender/models';

import { attachmentCalls } from '@/services/entities/attachments';
import type { FileOpening } from '@/utils/fileState';

import { useDownload } from './useDownload';

/** Every bidder calls its file "Offer.pdf", so a file of one of `bids` is saved with its supplier's name in front. */
export function useOpenFile(bids: ComparedBid[] = []): FileOpening {
  return useDownload((file: Attachment) => {
    const supplier = bids.find(({ id }) => id === file.ownerId)?.supplier;
    const fileName = supplier ? `${supplier.orgName} - ${file.fileName}` : file.fileName;
    return attachmentCalls.file({ ...file, fileName });
  });
}
