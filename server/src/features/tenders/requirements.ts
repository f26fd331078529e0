import type { Requirement, RequirementInput } from '@tender/models';

import type { Row } from '../../platform/database/tables';
import { sha256 } from '../../platform/secrets';

export const requirementsOf = (tender: Pick<Row<'tenders'>, 'requirements'>): Requirement[] =>
  JSON.parse(tender.requirements) as Requirement[];

/** In the shape of every other id. */
const idFrom = (parts: unknown[]): string =>
  sha256(JSON.stringify(parts)).replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');

/** A requirement's id is made from its words, so an answer already typed fits for as long as they stand. */
export function storedRequirements(tenderId: string, inputs: RequirementInput[]): string {
  const requirements = inputs.map(({ text, kind }, index): Requirement => {
    const repeats = inputs.slice(0, index).filter((other) => other.text === text && other.kind === kind).length;
    return { id: idFrom([tenderId, kind, text, repeats]), text, kind };
  });
  return JSON.stringify(requirements);
}
