import type { Attachment } from '@tender/models';

// What the hooks for files give and their components take.

export interface FileOpening {
  open: (file: Attachment) => void;
  /** From 0 to 1 while the file downloads. */
  progressOf: (file: Attachment) => number | undefined;
}
