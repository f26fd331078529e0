import { answerInput, questionInput, type AnswerInput, type Question, type QuestionInput } from '@tender/models';

import { useEntry, type Entry } from '@/hooks/core/useEntry';
import { useFeed } from '@/hooks/core/useFeed';
import { questionCalls } from '@/services/entities/questions';
import type { Feed } from '@/utils/viewState';

export const useQuestions = (tenderId: string): Feed<Question> => useFeed(questionCalls.list(tenderId));

export function useQuestionForm(tenderId: string, onDone: () => void): Entry<QuestionInput> {
  return useEntry({
    schema: questionInput,
    initial: { text: '' },
    keepAs: `question ${tenderId}`,
    send: (input) => questionCalls.ask(tenderId, input),
    done: 'Question sent',
    onDone,
  });
}

/** Answers a question, or corrects the answer that it has. */
export function useAnswerForm({ id, text, answer }: Question, onDone: () => void): Entry<AnswerInput> {
  return useEntry({
    schema: answerInput,
    initial: { question: text, text: answer ?? '' },
    keepAs: `answer ${id}`,
    send: (input) => (answer === null ? questionCalls.answer : questionCalls.correct)(id, input),
    done: answer === null ? 'Answer published' : 'Answer corrected',
    onDone,
  });
}
