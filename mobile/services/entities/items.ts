import type { ItemInput, ItemList, ListChoices, ListReading, SavedItemList } from '@tender/models';

import { at, source } from '@/services/core/calls';
import { request, untilStalled } from '@/services/core/http';
import { send, type WriteOptions } from '@/services/core/writes';
import type { LocalFile } from '@/services/device/types';

import { tenderSubject } from './tenders';

/** Has the server read a spreadsheet. Nothing is stored, so this is no write. */
export function readSheet<Reading>(url: string, file: LocalFile, choices: ListChoices): Promise<Reading> {
  const data = new FormData();
  for (const [name, value] of Object.entries<string | object | undefined>(choices)) {
    if (value) data.append(name, typeof value === 'string' ? value : JSON.stringify(value));
  }
  data.append('file', file.part);
  return untilStalled((signal, onUploadProgress) =>
    request({ method: 'POST', url, data, timeout: 0, signal, onUploadProgress }),
  );
}

export const itemCalls = {
  list: (tenderId: string) => source<ItemList>(at`/tenders/${tenderId}/items`),
  replace: (tenderId: string, items: ItemInput[], options: WriteOptions) =>
    send<SavedItemList>({
      name: 'Saving the items',
      method: 'PUT',
      url: at`/tenders/${tenderId}/items`,
      data: { items },
      subject: tenderSubject(tenderId),
      ...options,
    }),
  read: (file: LocalFile, choices: ListChoices) => readSheet<ListReading>('/item-lists', file, choices),
};
