import type { AnswerInput, Page, Question, QuestionInput } from '@tender/models';

import { at, source } from '@/services/core/calls';
import { send } from '@/services/core/writes';

export const questionCalls = {
  list: (tenderId: string) => source<Page<Question>>(at`/tenders/${tenderId}/questions`),
  ask: (tenderId: string, data: QuestionInput) =>
    send<Question>({
      name: 'Your question',
      method: 'POST',
      url: at`/tenders/${tenderId}/questions`,
      data,
      adds: true,
    }),
  answer: (id: string, data: AnswerInput) =>
    send<Question>({ name: 'Your answer', method: 'POST', url: at`/questions/${id}/answer`, data }),
  correct: (id: string, data: AnswerInput) =>
    send<Question>({ name: 'Your correction', method: 'PATCH', url: at`/questions/${id}/answer`, data }),
};
