import { fileTypes, type ExportRequest } from '@tender/models';

import { read, type Source } from '@/services/core/calls';
import { deviceFiles } from '@/services/device/files';
import { deviceTimeZone } from '@/services/device/locale';
import { printPage } from '@/services/device/printing';
import type { Task } from '@/utils/viewState';

import { useTask } from './useTask';

export interface Exports {
  print: Task;
  spreadsheet: Task;
}

/** A document that the server writes as a page to print or as a workbook, with times in the reader's zone. */
export function useExports(name: string, sourceOf: (request: ExportRequest) => Source<string>): Exports {
  const inFormat = (format: ExportRequest['format']) => sourceOf({ format, timeZone: deviceTimeZone() });
  const options = { toast: true, readOnly: true };
  return {
    print: useTask(async () => printPage(await read(inFormat('html')), name), options),
    spreadsheet: useTask(
      () => deviceFiles.open({ path: inFormat('xlsx'), name: `${name}.xlsx`, mimeType: fileTypes.xlsx }),
      options,
    ),
  };
}
