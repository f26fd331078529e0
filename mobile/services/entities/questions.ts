import type { AnswerInput, Page, Question, QuestionInput } from '@tender/models';

import { at, send, source } from '@/services/core/calls';

export const questionCalls = {
  list: (tenderId: string) => source<Page<Question>>(at`/tenders/${tenderId}/questions`),
  ask: (tenderId: string, input: QuestionInput) => send<Question>('POST', at`/tenders/${tenderId}/questions`, input),
  answer: (id: string, input: AnswerInput) => send<Question>('POST', at`/questions/${id}/answer`, input),
};
