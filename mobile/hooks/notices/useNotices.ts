import { noticeInput, type NoticeInput, type TenderNotice } from '@tender/models';

import { useEntry, type Entry } from '@/hooks/core/useEntry';
import { useFeed } from '@/hooks/core/useFeed';
import { noticeCalls } from '@/services/entities/notices';
import type { Feed } from '@/utils/viewState';

export const useNotices = (tenderId: string): Feed<TenderNotice> => useFeed(noticeCalls.list(tenderId));

export function useNoticeForm(tenderId: string, onDone: () => void): Entry<NoticeInput> {
  return useEntry({
    schema: noticeInput,
    initial: { text: '' },
    keepAs: `notice ${tenderId}`,
    send: (input, options) => noticeCalls.post(tenderId, input, options),
    done: 'Notice published',
    onDone,
  });
}
