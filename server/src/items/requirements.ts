import type { Requirement, RequirementInput } from '@tender/models';

import { sha256 } from '../core/secrets';
import type { Row } from '../database/tables';

export const requirementsOf = (tender: Pick<Row<'tenders'>, 'requirements'>): Requirement[] =>
  JSON.parse(tender.requirements) as Requirement[];

/** A requirement's id is made from its words, so an answer already typed fits for as long as they stand. */
export function storedRequirements(tenderId: string, inputs: RequirementInput[]): string {
  const requirements = inputs.map(({ text, kind }, index): Requirement => {
    const repeats = inputs.slice(0, index).filter((other) => other.text === text && other.kind === kind).length;
    return { id: sha256(JSON.stringify([tenderId, kind, text, repeats])).slice(0, 16), text, kind };
  });
  return JSON.stringify(requirements);
}
