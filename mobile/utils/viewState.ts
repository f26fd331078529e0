import type { Clash, Side } from './drafts';
import type { Failure } from './failure';

// What hooks give and components take.

export interface Remote<Answer> {
  data: Answer | undefined;
  failure: Failure | undefined;
  /** True while a `reload` that the user asked for is under way. */
  reloading: boolean;
  reload: () => void;
}

export interface Feed<Item, Answer = unknown> extends Remote<Answer> {
  items: Item[];
  hasMore: boolean;
  loadMore: () => void;
}

/** Something that the user sets off and waits for. */
export interface Task<Input extends unknown[] = []> {
  /** Never rejects: a failure shows in `failure`. */
  run: (...input: Input) => Promise<void>;
  busy: boolean;
  failure: Failure | undefined;
}

/** The first of the fields that were changed both in this form and elsewhere. */
export interface ClashChoice extends Pick<Clash, 'source'> {
  label: string | undefined;
  mine: string;
  theirs: string;
  /** Of all the fields that clash. */
  count: number;
  choose: (side: Side) => void;
  chooseAll: (side: Side) => void;
}

/** One of the drafts that make up a form: its fields, its list or its files. */
export interface DraftPart {
  /** It holds changes that were made before the form was opened, or in another tab. */
  isRestored: boolean;
  discard: () => void;
  clash?: ClashChoice;
}

/** The task that sends a form. */
export interface FormTask extends Task {
  /** Set while the form holds what was typed earlier: throws that away. */
  discard?: () => void;
  clash?: ClashChoice;
}

/** A write that has had no answer: the server may or may not hold it. */
export interface UnconfirmedWrite {
  id: string;
  name: string;
  busy: boolean;
  retry: () => void;
  dismiss: () => void;
}

/** What every screen and dialog says of what has not reached the server. */
export interface UnsentNews {
  writes: UnconfirmedWrite[];
  /** The device has refused to store a draft or a write, which would be lost with a restart. */
  isUnkept: boolean;
}

/** The line of an item list whose page is shown. Each new one is acted on, even if it names the same line. */
export interface LineInView {
  index: number;
  /** Scroll to it. */
  reveal?: boolean;
  /** Put the cursor in its quantity. */
  focus?: boolean;
}
