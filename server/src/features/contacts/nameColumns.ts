// Which cells of a pasted table name the supplier. The supplier reads that name, so a code or a remark is a bad guess.
import { foldText } from '@tender/models';

/** The columns whose cells, joined, make a name. */
export type NameColumns = number[];

const COMPANY =
  /^(legal |trading )?(company|supplier|vendor|organi[sz]ation|firm|business|account(?= name)|firma|firmenname|lieferant|unternehmen|fournisseur|societe|entreprise|empresa|proveedor)s?( legal| trading| display)?( name)?( 1)?$/;
const FIRST_NAME = /^(contact )?(first( name)?|firstname|given name|forename|vorname|prenom|nombre)$/;
const LAST_NAME = /^(contact )?(last( name)?|lastname|family name|surname|nachname|nom|apellidos?)$/;
const FULL_NAME = /^((full |display )?name|(primary )?contact( name| person)?|ansprechpartner)$/;
const ADDRESS = /\b(e ?mail|mail|courriel|correo)\b/;
/** Such as "V100" or "SUP-0042". */
const CODE = /^\p{L}{0,4}[-_/#.]?\d{2,}$/u;

const wordsOf = (heading: string): string =>
  foldText(heading.replace(/(?<=\p{Ll})(?=\p{Lu})/gu, ' '))
    .replace(/[^\p{L}\p{N}#]+/gu, ' ')
    .trim();

export function isHeading(cell: string): boolean {
  const words = wordsOf(cell);
  return [ADDRESS, COMPANY, FIRST_NAME, LAST_NAME, FULL_NAME].some((heading) => heading.test(words));
}

/** Best first: the company, then the person's whole name, then a part of it. */
export function headedNames(header: string[]): NameColumns[] {
  const headings = header.map(wordsOf);
  const under = (pattern: RegExp): number[] => headings.flatMap((heading, at) => (pattern.test(heading) ? at : []));
  const [first, last, full] = [under(FIRST_NAME), under(LAST_NAME), under(FULL_NAME)];
  // Beside "Vorname", a plain "Name" is the family's.
  const person = [first[0], last[0] ?? full[0]].filter((at) => at !== undefined);
  const alone = (columns: number[]): NameColumns[] => columns.map((at) => [at]);
  return [...alone(under(COMPANY)), ...(person.length === 2 ? [person] : []), ...alone([...full, ...last, ...first])];
}

/** For a row whose headings name nothing: its first words, and a code only if it has none. */
export function guessedName(texts: string[]): NameColumns {
  const worded = texts.flatMap((text, at) => (/\p{L}/u.test(text) ? at : []));
  return [...worded.filter((at) => !CODE.test(texts[at] ?? '')), ...worded].slice(0, 1);
}

export const textIn = (cells: string[], columns: NameColumns): string =>
  columns.flatMap((at) => cells[at] || []).join(' ');
