import { fileTypes, type BidOrder, type OwnTenderDetail } from '@tender/models';

import { useTask } from '@/hooks/core/useTask';
import { read } from '@/services/core/calls';
import { deviceFiles } from '@/services/device/files';
import { deviceTimeZone } from '@/services/device/locale';
import { printPage } from '@/services/device/printing';
import { tenderCalls } from '@/services/entities/tenders';
import type { Task } from '@/utils/viewState';

/** The record lists the bids in the order of the screen, with times in the reader's zone. */
export function useRecord(tender: OwnTenderDetail, order: BidOrder): { print: Task; spreadsheet: Task } {
  const record = (format: 'html' | 'xlsx') =>
    tenderCalls.record(tender.id, { ...order, format, timeZone: deviceTimeZone() });
  const options = { toast: true, readOnly: true };
  return {
    print: useTask(async () => printPage(await read(record('html'))), options),
    spreadsheet: useTask(
      () =>
        deviceFiles.open({ path: record('xlsx'), name: `${tender.reference} record.xlsx`, mimeType: fileTypes.xlsx }),
      options,
    ),
  };
}
