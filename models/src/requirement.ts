import * as z from 'zod';

import { boundedText, textLimits } from './text';
import { identifier, longList, type FieldMessages } from './wire';

export const MAX_REQUIREMENTS = 20;
export const MAX_ANSWER = 500;

const kindSchema = z.enum(['must_have', 'question'], { error: 'A requirement is a must_have or a question.' });

const requirementInput = z.object({
  text: boundedText('Requirement', { min: 1, max: textLimits.place }),
  kind: kindSchema,
});
export type RequirementInput = z.infer<typeof requirementInput>;

export const requirementsInput = z
  .array(requirementInput, { error: 'Send requirements as a list.' })
  .max(MAX_REQUIREMENTS, `A tender can have at most ${MAX_REQUIREMENTS} requirements.`);

export const requirementSchema = z.object({ id: z.string(), text: z.string(), kind: kindSchema });
export type Requirement = z.infer<typeof requirementSchema>;

export const requirementAnswerInput = z.object({
  requirementId: identifier,
  met: z.boolean({ error: 'Answer yes or no.' }).optional().describe('For a must-have. A no is taken, and flagged.'),
  text: boundedText('Answer', { max: MAX_ANSWER }).optional().describe('For a question.'),
});
export type RequirementAnswer = z.infer<typeof requirementAnswerInput>;

export const requirementAnswersInput = longList(requirementAnswerInput, MAX_REQUIREMENTS, {
  type: 'Send answers as a list.',
  length: `A tender has at most ${MAX_REQUIREMENTS} requirements.`,
});

export const requirementAnswerSchema = z.object({
  requirementId: z.string(),
  met: z.boolean().optional(),
  text: z.string().optional(),
});

/** What keeps these answers from being a bid's, by field. A bid answers every requirement, once. */
export function answerProblems(
  requirements: readonly Requirement[],
  answers: readonly RequirementAnswer[],
): FieldMessages {
  const open = new Map(requirements.map((requirement) => [requirement.id, requirement]));
  const problems: FieldMessages = {};
  for (const [index, { requirementId, met, text }] of answers.entries()) {
    const kind = open.get(requirementId)?.kind;
    open.delete(requirementId);
    if (!kind)
      problems[`answers.${index}.requirementId`] =
        "This is not one of the tender's requirements, or is answered twice.";
    else if (kind === 'must_have' && met === undefined) problems[`answers.${index}.met`] = 'Answer yes or no.';
    else if (kind === 'question' && !text) problems[`answers.${index}.text`] = 'Answer is required.';
  }
  return open.size > 0 ? { ...problems, answers: 'Answer every requirement.' } : problems;
}

/** The one form in which answers are kept and compared: in the tender's order, with a yes or no only for a must-have. */
export function inRequirementOrder(
  requirements: readonly Requirement[],
  answers: readonly RequirementAnswer[],
): RequirementAnswer[] {
  return requirements.flatMap(({ id, kind }) => {
    const answer = answers.find(({ requirementId }) => requirementId === id);
    if (!answer) return [];
    return [
      {
        requirementId: id,
        ...(kind === 'must_have' && { met: answer.met }),
        ...(answer.text && { text: answer.text }),
      },
    ];
  });
}

/** "Yes", "No" or what was written, the same on screen and in the record. */
export function answerText({ met, text }: RequirementAnswer): string {
  return [met === undefined ? '' : met ? 'Yes' : 'No', text].filter(Boolean).join(': ');
}
