import { shallow } from 'zustand/shallow';

import {
  afterChoice,
  afterConfirmation,
  afterEdits,
  editsBetween,
  joined,
  merge,
  typedValuesOf,
  type Clash,
  type Draft,
  type Edit,
  type Fields,
  type Kept,
  type Merged,
  type MergeRules,
  type Side,
} from '@/utils/drafts';
import { Failure, problemIn } from '@/utils/failure';

import { valuesInDoubt, type SentDraft } from './attempts';
import type { Records, Update } from './records';
import type { Writer } from './writer';

/** A draft is named by its kind and by the id of what it is about. What is not made yet has no id. */
export const draftName = (kind: string, id = 'new'): string => `${kind} ${id}`;

export interface Drafts {
  /** The listener is called whenever what `read` gives may have changed. */
  subscribe: (listener: () => void) => () => void;
  read: (name: string) => Kept;
  /** Gives a function for the draft as it is laid over `held`, whose result keeps its identity until the draft changes. */
  reader: (name: string | undefined, held: Fields, rules: MergeRules) => () => Merged;
  edit: (name: string, held: Fields, edits: Edit[], context?: Fields) => void;
  choose: (name: string, held: Fields, clashes: Clash[], side: Side) => void;
  discard: (name: string) => void;
  /** For a write to carry, so that its confirmation ends the draft as it is now. */
  forSending: (name: string) => SentDraft;
  end: (sent: SentDraft) => void;
  /** Lets a draft go on under another name, together with any that has that name. */
  move: (name: string, to: string) => void;
  revise: (name: string, update: Update<Draft>) => void;
  /** For a draft that lies over nothing, such as a choice of winners. It keeps its identity until it changes. */
  values: (name: string) => Fields | undefined;
  /** Changes such a draft. A value of null is taken out. */
  keep: (name: string, change: (values: Fields) => Fields) => void;
}

const plainValues = new WeakMap<Draft, Fields>();

function plainValuesOf(draft: Draft | undefined): Fields | undefined {
  if (draft && !plainValues.has(draft))
    plainValues.set(draft, Object.fromEntries(Object.entries(typedValuesOf(draft)).filter(([, to]) => to !== null)));
  return draft && plainValues.get(draft);
}

export function createDrafts(records: Records<Draft>, writer: Writer): Drafts {
  const revise: Drafts['revise'] = (name, update) => void records.update(name, update);
  const inDoubtOf = (name: string): Fields[] => valuesInDoubt(writer.store.getState().attempts, name);
  const read: Drafts['read'] = (name) => ({ draft: records.get(name), inDoubt: inDoubtOf(name) });
  const end: Drafts['end'] = ({ name, values }) => revise(name, (draft) => afterConfirmation(draft, values));

  function move(name: string, to: string): void {
    const moved = records.get(name);
    if (!moved) return;
    revise(to, (draft) => joined(draft, moved));
    revise(name, () => undefined);
  }

  writer.outcomes.on('confirmed', ({ drafts = [], handsOver = [], handsOverFrom }, answer) => {
    drafts.forEach(end);
    for (const kind of handsOver) move(draftName(kind, handsOverFrom), draftName(kind, (answer as { id: string }).id));
  });

  return {
    revise,
    end,
    move,
    subscribe(listener) {
      const stops = [records.store.subscribe(listener), writer.store.subscribe(listener)];
      return () => stops.forEach((stop) => stop());
    },
    read,
    reader(name, held, rules) {
      let last: { kept: Kept; merged: Merged } | undefined;
      return () => {
        const kept = name === undefined ? { draft: undefined, inDoubt: [] } : read(name);
        if (!last || last.kept.draft !== kept.draft || !shallow(last.kept.inDoubt, kept.inDoubt))
          last = { kept, merged: merge(held, kept, rules) };
        return last.merged;
      };
    },
    edit(name, held, edits, context) {
      const inDoubt = inDoubtOf(name);
      revise(name, (draft) => afterEdits(held, { draft, inDoubt }, edits, context));
    },
    choose(name, held, clashes, side) {
      const names = clashes.flatMap((clash) => (clash.source === 'server' ? [clash.name] : []));
      writer.dispatch({ type: 'disowned', draft: name, names });
      revise(name, (draft) => afterChoice(held, draft, clashes, side));
    },
    discard(name) {
      writer.dispatch({ type: 'disowned', draft: name });
      revise(name, () => undefined);
    },
    forSending: (name) => ({ name, values: typedValuesOf(records.get(name)) }),
    values: (name) => plainValuesOf(records.get(name)),
    keep: (name, change) =>
      revise(name, (draft) => {
        const values = plainValuesOf(draft) ?? {};
        const edits = editsBetween(values, change(values));
        return edits.length > 0 ? afterEdits({}, { draft, inDoubt: [] }, edits) : draft;
      }),
  };
}

/** What the server is known to hold, and how to send a draft that has been laid over that. */
export interface Basis<Result> {
  held: Fields;
  rules: MergeRules;
  send: (merged: Merged) => Promise<Result>;
}

export const CLASHING = new Failure('refused', 'Nothing was saved yet. First choose which version to keep.');

const MAX_SENDS = 3;

/**
 * Sends a draft on top of what the server holds. If that has changed unseen, the server refuses, and the same changes
 * are laid over what `reread` finds. It finds nothing where the user has to look first.
 */
export async function sendOver<Result>(
  kept: Kept,
  first: Basis<Result>,
  reread?: () => Promise<Basis<Result> | undefined>,
): Promise<Result> {
  for (let basis = first, sends = 1; ; sends++) {
    const merged = merge(basis.held, kept, basis.rules);
    if (merged.clashes.length > 0) throw CLASHING;
    try {
      return await basis.send(merged);
    } catch (error) {
      const next = problemIn(error)?.code === 'changed_meanwhile' && sends < MAX_SENDS && (await reread?.());
      if (!next) throw error;
      basis = next;
    }
  }
}
