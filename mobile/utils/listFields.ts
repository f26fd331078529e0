// An item list as the fields of a draft, so that each line is changed, merged and kept by itself.
import { lineKeyIn, lineName, type Fields } from './drafts';
import type { ItemLine } from './itemLines';

/** The name of the field that holds the lines' keys, in their order. */
export const ORDER = 'order';

/** Two rounds of FNV-1a, as a description can be thousands of characters long. */
function digestOf(text: string): string {
  let [one, other] = [0x811c9dc5, 0x01000193];
  for (let index = 0; index < text.length; index++) {
    one = Math.imul(one ^ text.charCodeAt(index), 0x01000193);
    other = Math.imul(other ^ text.charCodeAt(index), 0x5bd1e995) ^ (other >>> 15);
  }
  return (one >>> 0).toString(36) + (other >>> 0).toString(36);
}

const digests = new WeakMap<ItemLine, string>();

/**
 * A line is known by its section and its words, not by the server's id. One that was added here is thus found again
 * in the server's list, even if the answer that would have given its id was lost.
 */
export function listFields(lines: ItemLine[]): Fields {
  const fields: Fields = {};
  const repeats = new Map<string, number>();
  fields[ORDER] = lines.map((line) => {
    const digest = digests.get(line) ?? digestOf(JSON.stringify([line.section.trim(), line.description.trim()]));
    const count = (repeats.get(digest) ?? 0) + 1;
    digests.set(line, digest);
    repeats.set(digest, count);
    fields[lineName(`${digest}-${count}`)] = line;
    return `${digest}-${count}`;
  });
  return fields;
}

/** The list that merged fields stand for. A line that came from elsewhere follows the one that it follows there. */
export function linesIn(values: Fields, held: Fields): ItemLine[] {
  const [order, heldOrder] = [values[ORDER] as string[], held[ORDER] as string[]];
  const followers = new Map(['', ...order].map((key): [string, string[]] => [key, []]));
  let previous = '';
  for (const key of new Set([...heldOrder, ...Object.keys(values).flatMap((name) => lineKeyIn(name) ?? [])])) {
    if (followers.has(key)) previous = key;
    else followers.get(previous)?.push(key);
  }
  return [...followers].flat(2).flatMap((key) => (values[lineName(key)] as ItemLine | null | undefined) ?? []);
}
