import type { NoticeInput, Page, TenderNotice } from '@tender/models';

import { at, source } from '@/services/core/calls';
import { send, type WriteOptions } from '@/services/core/writes';

export const noticeCalls = {
  list: (tenderId: string) => source<Page<TenderNotice>>(at`/tenders/${tenderId}/notices`),
  post: (tenderId: string, data: NoticeInput, options?: WriteOptions) =>
    send<TenderNotice>({
      name: 'Your notice',
      method: 'POST',
      url: at`/tenders/${tenderId}/notices`,
      data,
      adds: true,
      ...options,
    }),
};
