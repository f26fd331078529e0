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

const options = { toast: true, readOnly: true };

export function useWorkbook(name: string, sourceIn: (timeZone: string) => Source<string>): Task {
  return useTask(
    () => deviceFiles.open({ path: sourceIn(deviceTimeZone()), name: `${name}.xlsx`, mimeType: fileTypes.xlsx }),
    options,
  );
}

/** A document that the server writes as a page to print or as a workbook, with times in the reader's zone. */
export function useExports(name: string, sourceOf: (request: ExportRequest) => Source<string>): Exports {
  const page = () => read(sourceOf({ format: 'html', timeZone: deviceTimeZone() }));
  return {
    print: useTask(() => printPage(page, name), options),
    spreadsheet: useWorkbook(name, (timeZone) => sourceOf({ format: 'xlsx', timeZone })),
  };
}
