import { answerInput, questionInput, type AnswerInput, type Question, type QuestionInput } from '@tender/models';

import { useEntry, type Entry } from '@/hooks/core/useEntry';
import { useFeed } from '@/hooks/core/useFeed';
import { questionCalls } from '@/services/entities/questions';
import { editedFields } from '@/utils/fieldRules';
import type { Feed } from '@/utils/viewState';

export const useQuestions = (tenderId: string): Feed<Question> => useFeed(questionCalls.list(tenderId));

export function useQuestionForm(tenderId: string, onDone: () => void): Entry<QuestionInput> {
  return useEntry({
    schema: questionInput,
    initial: { text: '' },
    keepAs: `question ${tenderId}`,
    send: (input, options) => questionCalls.ask(tenderId, input, options),
    done: 'Question sent',
    onDone,
  });
}

const answerFields = editedFields({ question: 'Question', text: 'Answer' });

/** Answers a question, or corrects the answer that it has. */
export function useAnswerForm({ id, text, answer }: Question, onDone: () => void): Entry<AnswerInput> {
  return useEntry({
    schema: answerInput,
    initial: { question: text, text: answer ?? '' },
    keepAs: `answer ${id}`,
    fields: answerFields,
    send: (input, options) => (answer === null ? questionCalls.answer : questionCalls.correct)(id, input, options),
    done: answer === null ? 'Answer published' : 'Answer corrected',
    onDone,
  });
}
