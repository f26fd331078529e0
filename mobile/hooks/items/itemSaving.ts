import { LINE_DECIMALS, type Item, type OwnTenderDetail } from '@tender/models';
import { dequal } from 'dequal';

import { CLASHING, draftName } from '@/services/core/drafts';
import { drafts } from '@/services/core/writes';
import { itemCalls } from '@/services/entities/items';
import { merge, typedValuesOf, type Fields, type Kept } from '@/utils/drafts';
import { Failure, problemIn } from '@/utils/failure';
import { plainText, type FieldRules } from '@/utils/fieldRules';
import { faultsIn, lineOf, noteRefusal, verdictOn, type ItemLine } from '@/utils/itemLines';
import { linesIn, listFields, ORDER } from '@/utils/listFields';
import { numberIn } from '@/utils/typedNumbers';

import { currentItems, keepItems } from './useItems';

export interface ItemSave {
  /** Gives the tender as the list has left it. */
  send: (tender: OwnTenderDetail, saveId: string) => Promise<OwnTenderDetail>;
  /** Once the terms are saved too. Says what is left undone, as words to follow "but". */
  undone: (tenderId: string) => string | null;
}

export const MARKED_ITEMS = new Failure('refused', 'Check the items that are marked in red.');

export const itemsName = (tenderId: string | undefined): string => draftName('items', tenderId);

export const itemFields: FieldRules = {
  isEdit: true,
  meaningOf(name, value) {
    // Two orders never clash: `linesIn` weaves them together.
    if (name === ORDER) return ORDER;
    const line = value as ItemLine;
    return { ...line, quantity: numberIn(line.quantity, LINE_DECIMALS) ?? line.quantity };
  },
  labelOf: (_name, line) => (line as ItemLine).description,
  textOf(_name, value) {
    const { quantity, unit, code } = value as ItemLine;
    return plainText([`${quantity} ${unit}`.trim(), code]);
  },
};

const fieldsOfLists = new WeakMap<Item[], Fields>();

/** The same lines each time, as a line's verdict goes by its identity. */
export function heldFieldsOf(items: Item[]): Fields {
  const fields = fieldsOfLists.get(items) ?? listFields(items.map(lineOf));
  fieldsOfLists.set(items, fields);
  return fields;
}

export function requireNoFaults(lines: ItemLine[], onFault: (index: number) => void): void {
  const [index] = faultsIn(lines);
  if (index === undefined) return;
  onFault(index);
  throw MARKED_ITEMS;
}

/** The server takes a list whole, so the changed lines are laid over the list that belongs to the version replaced. */
export function itemSaveOf(kept: Kept, onFault: (index: number) => void): ItemSave {
  async function send(before: OwnTenderDetail, saveId: string): Promise<OwnTenderDetail> {
    const sent = { name: itemsName(before.id), values: typedValuesOf(kept.draft) };
    const held = heldFieldsOf((await currentItems(before)).items);
    const { values, changed, clashes } = merge(held, kept, itemFields);
    if (clashes.length > 0) throw CLASHING;
    const lines = linesIn(values, held);
    if (changed.length === 0 && dequal(listFields(lines)[ORDER], held[ORDER])) {
      drafts.end(sent);
      return before;
    }

    function showRefusal(error: unknown): never {
      for (const [name, message] of Object.entries(problemIn(error)?.fields ?? {})) {
        const line = lines[Number(/^items\.(\d+)/.exec(name)?.[1])];
        if (line) noteRefusal(line, message);
      }
      requireNoFaults(lines, onFault);
      throw error;
    }

    requireNoFaults(lines, onFault);
    const inputs = lines.flatMap((line) => verdictOn(line).input ?? []);
    const unfinished = 'Saving the items went through. Open the tender to save the rest.';
    const list = await itemCalls
      .replace(before.id, inputs, { saveId, replaces: before.version, drafts: [sent], unfinished })
      .catch(showRefusal);
    const after = { ...before, itemCount: list.items.length, version: list.version, termsVersion: list.termsVersion };
    keepItems(after, list);
    return after;
  }

  return {
    send,
    undone: (id) => (drafts.read(itemsName(id)).draft ? 'your later changes to the items are not sent yet.' : null),
  };
}
