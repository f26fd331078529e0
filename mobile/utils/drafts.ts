// What a draft is, and each thing that can happen to it, as pure functions.
import { cleanText } from '@tender/models';
import { dequal } from 'dequal';

/** A form's values, with each field and each line of a list under a name of its own. Null is the same as absent. */
export type Fields = Record<string, unknown>;

export interface Change {
  /** What the field showed before it was changed. */
  from: unknown;
  to: unknown;
  /** What other tabs had typed there, unseen, when this was typed. */
  rivals?: unknown[];
}

/** What was changed in a form and is not known to be on the server. It has at least one change. */
export interface Draft {
  changes: Record<string, Change>;
  /** Values that the changes were made under, such as the version of the terms. They do not follow the server. */
  context?: Fields;
  /** It was made from a whole list, so a line that it does not name had been taken out. */
  hasAllLines?: boolean;
}

/** A draft, and the values of it that unconfirmed writes carry. */
export interface Kept {
  draft: Draft | undefined;
  inDoubt: Fields[];
}

export interface Edit {
  name: string;
  /** What the user saw in the field. */
  shown: unknown;
  value: unknown;
}

export interface Clash {
  name: string;
  mine: unknown;
  theirs: unknown;
  source: 'server' | 'tab';
}

export type Side = 'mine' | 'theirs';

export interface MergeRules {
  /** The form edits what the server holds. One that adds something starts from defaults, with which nothing clashes. */
  isEdit?: boolean;
  /** Gives two spellings of one value, such as 900 and 900.00, the same result. It is not asked about a blank. */
  meaningOf?: (name: string, value: unknown) => unknown;
}

export interface Merged {
  /** What the form shows. */
  values: Fields;
  /** The names to send. */
  changed: string[];
  clashes: Clash[];
}

const LINE = 'lines.';

export const lineName = (key: string): string => LINE + key;
export const lineKeyIn = (name: string): string | undefined =>
  name.startsWith(LINE) ? name.slice(LINE.length) : undefined;

/** A form holds its list under `lines`, by key. */
export function fieldsOf({ lines, ...fields }: Fields): Fields {
  for (const [key, line] of Object.entries(lines ?? {})) fields[lineName(key)] = line;
  return fields;
}

/** The name under which a form holds this field. */
export const formNameOf = (name: string): string => (name.startsWith(LINE) ? 'lines' : name);

/** A form's values with these fields put in. Its lines are then theirs alone. */
export function withFields<Values extends Fields>(form: Values, fields: Fields): Values {
  const lines: Fields = {};
  const values: Fields = 'lines' in form ? { ...form, lines } : { ...form };
  for (const [name, value] of Object.entries(fields)) {
    const key = lineKeyIn(name);
    if (key === undefined) values[name] = value;
    else if (value !== null) lines[key] = value;
  }
  return values as Values;
}

const isEqual = (one: unknown, other: unknown): boolean => dequal(one ?? null, other ?? null);
const cleaned = (value: unknown): unknown => (typeof value === 'string' ? cleanText(value) || null : (value ?? null));

export const namesThatDiffer = (one: Fields, other: Fields): string[] =>
  Object.keys({ ...one, ...other }).filter((name) => !isEqual(one[name], other[name]));

export const editsBetween = (shown: Fields, values: Fields): Edit[] =>
  namesThatDiffer(shown, values).map((name) => ({ name, shown: shown[name], value: values[name] }));

export const typedValuesOf = (draft: Draft | undefined): Fields =>
  Object.fromEntries(Object.entries(draft?.changes ?? {}).map(([name, { to }]) => [name, to]));

const sentValuesOf = (inDoubt: Fields[], name: string): unknown[] =>
  inDoubt.filter((sent) => name in sent).map((sent) => sent[name]);

/**
 * Lays a draft over what the server holds now. A field that was not changed follows the server. One that was changed
 * clashes only if the server's has moved too, and to something that this draft neither holds nor has sent.
 */
export function merge(held: Fields, { draft, inDoubt }: Kept, { isEdit, meaningOf }: MergeRules): Merged {
  const merged: Merged = { values: { ...held, ...draft?.context }, changed: [], clashes: [] };
  for (const [name, { from, to, rivals = [] }] of Object.entries(withRemovedLines(draft, held)?.changes ?? {})) {
    const isSame = (one: unknown, other: unknown): boolean => {
      const [left, right] = [cleaned(one), cleaned(other)];
      if (left === null || right === null || dequal(left, right)) return dequal(left, right);
      return meaningOf !== undefined && dequal(meaningOf(name, left), meaningOf(name, right));
    };
    const theirs = held[name] ?? null;
    const sent = sentValuesOf(inDoubt, name);
    merged.values[name] = to;
    // A write in doubt may yet land, so going back on it is a change too.
    if ([theirs, ...sent].some((value) => !isSame(value, to))) merged.changed.push(name);

    const rival = rivals.find((value) => !isSame(value, to));
    if (rival !== undefined) merged.clashes.push({ name, mine: to, theirs: rival, source: 'tab' });
    else if (isEdit && ![from, to, ...sent].some((value) => isSame(value, theirs)))
      merged.clashes.push({ name, mine: to, theirs, source: 'server' });
  }
  return merged;
}

function revised(draft: Draft | undefined, revise: (changes: Draft['changes']) => void): Draft | undefined {
  const changes = { ...draft?.changes };
  revise(changes);
  return Object.keys(changes).length > 0 ? { ...draft, changes } : undefined;
}

export function afterEdits(held: Fields, { draft, inDoubt }: Kept, edits: Edit[], context?: Fields): Draft | undefined {
  const edited = revised(withRemovedLines(draft, held), (changes) => {
    for (const { name, shown = null, value = null } of edits) {
      const { from, to, rivals = [] } = changes[name] ?? { from: shown, to: shown };
      const unseen = (isEqual(to, shown) ? rivals : [...rivals, to]).filter((rival) => !isEqual(rival, value));
      if (unseen.length > 0) changes[name] = { from, to: value, rivals: unseen };
      else if (isEqual(value, held[name]) && sentValuesOf(inDoubt, name).length === 0) delete changes[name];
      else changes[name] = { from, to: value };
    }
  });
  return edited && context ? { ...edited, context } : edited;
}

export function afterChoice(held: Fields, draft: Draft | undefined, clashes: Clash[], side: Side): Draft | undefined {
  return revised(withRemovedLines(draft, held), (changes) => {
    for (const { name, mine, theirs, source } of clashes) {
      const change = changes[name];
      // Another tab has typed on since, so the choice was about something else.
      if (!change || !isEqual(change.to, mine)) continue;
      if (source === 'tab') {
        const rivals = change.rivals?.filter((rival) => !isEqual(rival, theirs));
        changes[name] = { from: change.from, to: side === 'mine' ? mine : theirs, rivals };
      } else if (side === 'mine') changes[name] = { ...change, from: theirs };
      else delete changes[name];
    }
  });
}

/** The server has taken these values. What was typed since stays, as a change from them. */
export function afterConfirmation(draft: Draft | undefined, sent: Fields): Draft | undefined {
  return revised(draft, (changes) => {
    for (const [name, value] of Object.entries(sent)) {
      const change = changes[name];
      if (change && isEqual(change.to, value) && !change.rivals?.length) delete changes[name];
      else if (change) changes[name] = { ...change, from: value };
    }
  });
}

/** One draft out of two. Where both changed a field, the user chooses. */
export function joined(draft: Draft | undefined, other: Draft): Draft | undefined {
  return revised({ ...other, ...draft, changes: other.changes }, (changes) => {
    for (const [name, change] of Object.entries(draft?.changes ?? {})) {
      const rival = changes[name];
      const isContested = rival && !isEqual(rival.to, change.to);
      changes[name] = isContested ? { ...change, rivals: [...(change.rivals ?? []), rival.to] } : change;
    }
  });
}

export const without = (draft: Draft | undefined, name: string): Draft | undefined =>
  revised(draft, (changes) => void delete changes[name]);

/** Names the lines that a draft of a whole list had taken out, now that the server's list is known. */
function withRemovedLines(draft: Draft | undefined, held: Fields): Draft | undefined {
  if (!draft?.hasAllLines) return draft;
  return revised({ ...draft, hasAllLines: undefined }, (changes) => {
    for (const name of Object.keys(held)) if (lineKeyIn(name) !== undefined) changes[name] ??= { from: null, to: null };
  });
}
