import type { Attachment } from '@tender/models';

import type { Failure } from './failure';

// What the hooks for files give and their components take.

export interface FileOpening {
  open: (file: Attachment) => void;
  /** From 0 to 1 while the file downloads. */
  progressOf: (file: Attachment) => number | undefined;
}

/** Picked in a form, and not attached yet. */
export interface QueuedFile {
  key: string;
  name: string;
  size: number;
  /** The device no longer has its content, so only its name is left. */
  isMissing: boolean;
  /** The device could not store its content, which a restart would lose. */
  isUnkept: boolean;
  /** From 0 to 1 while it uploads. */
  progress?: number;
  failure?: Failure;
}

export interface DroppedFile {
  name: string;
  uri: string;
}
