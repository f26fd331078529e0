import * as z from 'zod';

import { boundedText, textLimits } from './text';
import { timestamp } from './wire';

const questionText = boundedText('Question', { min: 1, max: textLimits.prose });

export const questionInput = z.object({ text: questionText });
export type QuestionInput = z.infer<typeof questionInput>;

export const answerInput = z.object({
  text: boundedText('Answer', { min: 1, max: textLimits.prose }),
  question: questionText.optional().describe('The question reworded, so that it does not give its asker away.'),
});
export type AnswerInput = z.infer<typeof answerInput>;

export const questionSchema = z.object({
  id: z.string(),
  tenderId: z.string(),
  text: z.string(),
  answer: z.string().nullable(),
  mine: z.boolean(),
  createdAt: timestamp,
  answeredAt: timestamp.nullable(),
  correctedAt: timestamp.nullable(),
});
export type Question = z.infer<typeof questionSchema>;
