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

/** A write that has had no answer: the server may or may not hold it. */
export interface UnconfirmedWrite {
  id: string;
  name: string;
  busy: boolean;
  retry: () => void;
  dismiss: () => void;
}

/** The line of an item list whose page is shown. Each new one is acted on, even if it names the same line. */
export interface LineInView {
  index: number;
  /** Scroll to it. */
  reveal?: boolean;
  /** Put the cursor in its quantity. */
  focus?: boolean;
}
