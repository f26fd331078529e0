import { boundedText, MAX_ANSWER, type Requirement, type RequirementAnswer } from '@tender/models';
import * as z from 'zod';

type AnswerName = `answer_${string}`;
/** A field is named by its requirement's id, so what is typed follows the requirement when the terms change. */
export type AnswerValues = Record<AnswerName, string>;

export const answerName = ({ id }: Requirement): AnswerName => `answer_${id}`;

const fieldSchemas = {
  must_have: z.enum(['yes', 'no'], { error: 'Answer yes or no.' }).transform((choice) => ({ met: choice === 'yes' })),
  question: boundedText('An answer', { min: 1, max: MAX_ANSWER }).transform((text) => ({ text })),
};

/** Reads the fields of these requirements, and no others that the form may still hold. */
export function answersSchema(requirements: Requirement[]): z.ZodType<{ answers?: RequirementAnswer[] }, AnswerValues> {
  const fields = requirements.map((requirement) => [answerName(requirement), fieldSchemas[requirement.kind]] as const);
  return z.object(Object.fromEntries(fields)).transform((read) => {
    const answers = requirements.map((one) => ({ requirementId: one.id, ...read[answerName(one)] }));
    return answers.length > 0 ? { answers } : {};
  });
}

export function answerValues(requirements: Requirement[], answers: RequirementAnswer[] = []): AnswerValues {
  return Object.fromEntries(
    requirements.map((requirement) => {
      const { met, text = '' } = answers.find(({ requirementId }) => requirementId === requirement.id) ?? {};
      return [answerName(requirement), met === undefined ? text : met ? 'yes' : 'no'];
    }),
  );
}
