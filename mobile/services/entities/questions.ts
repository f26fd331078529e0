import type { AnswerInput, Page, Question, QuestionInput } from '@tender/models';

import { at, source } from '@/services/core/calls';
import { send, type WriteOptions } from '@/services/core/writes';

export const questionCalls = {
  list: (tenderId: string) => source<Page<Question>>(at`/tenders/${tenderId}/questions`),
  ask: (tenderId: string, data: QuestionInput, options?: WriteOptions) =>
    send<Question>({
      name: 'Your question',
      method: 'POST',
      url: at`/tenders/${tenderId}/questions`,
      data,
      adds: true,
      ...options,
    }),
  answer: (id: string, data: AnswerInput, options?: WriteOptions) =>
    send<Question>({ name: 'Your answer', method: 'POST', url: at`/questions/${id}/answer`, data, ...options }),
  correct: (id: string, data: AnswerInput, options?: WriteOptions) =>
    send<Question>({ name: 'Your correction', method: 'PATCH', url: at`/questions/${id}/answer`, data, ...options }),
};
