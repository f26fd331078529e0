import type { RecordStorage } from '@/services/device/types';
import type { Draft } from '@/utils/drafts';

import type { StoredAttempt } from './attempts';
import { createDrafts, type Drafts } from './drafts';
import { createRecords, type Records } from './records';
import { createWriter, type Request, type Writer } from './writer';

/** One tab's hold on all that its account has not got to the server: drafts, and writes that are not confirmed. */
export interface Outbox {
  drafts: Drafts;
  writer: Writer;
  records: { drafts: Records<Draft>; writes: Records<StoredAttempt> };
  /** Any other account's records leave the device. */
  open: (ownerId: string) => Promise<void>;
  close: () => void;
  forget: () => Promise<void>;
}

const ROOT = 'unsent/';

export function createOutbox(storage: RecordStorage, request: Request): Outbox {
  const records = { drafts: createRecords<Draft>(storage), writes: createRecords<StoredAttempt>(storage) };
  const writer = createWriter(records.writes, request);

  function close(options?: { dropUnkept: boolean }): void {
    writer.dispatch({ type: 'closed' });
    records.drafts.close(options);
    records.writes.close(options);
  }

  return {
    drafts: createDrafts(records.drafts, writer),
    writer,
    records,
    close: () => close(),

    async open(ownerId) {
      close();
      const own = `${ROOT}${ownerId}/`;
      await Promise.all([
        storage.removeWhere((key) => key.startsWith(ROOT) && !key.startsWith(own)),
        records.drafts.open(`${own}draft/`),
        records.writes.open(`${own}write/`, (id, stored) => writer.dispatch({ type: 'heard', id, stored })),
      ]);
      for (const { id, isSending } of writer.store.getState().attempts)
        if (!isSending) writer.dispatch({ type: 'orphaned', id });
    },

    forget() {
      close({ dropUnkept: true });
      return storage.removeWhere((key) => key.startsWith(ROOT));
    },
  };
}
