import { pickedFileRefusal, type Attachment, type FileOwner } from '@tender/models';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { requireOnline, useTask } from '@/hooks/core/useTask';
import { pickFiles, type FileSource } from '@/services/device/pickers';
import type { LocalFile } from '@/services/device/types';
import { attachmentCalls } from '@/services/entities/attachments';
import { asFailure } from '@/utils/failure';
import type { QueuedFile, Task } from '@/utils/viewState';

type Waiting = QueuedFile & LocalFile & { attachmentId?: string };

export interface FileQueue {
  attached: Attachment[];
  /** Picked, and not attached yet. */
  queued: QueuedFile[];
  /** Why the last picked files were not taken. */
  refusals: string[];
  /** The source for which permission was just refused. */
  forbidden: FileSource | null;
  pick: Task<[FileSource]>;
  drop: (key: string) => void;
  /** Uploads what waits, one file after another, and says whether all of it went. */
  uploadAll: (owner: FileOwner) => Promise<boolean>;
  remove: (attachment: Attachment) => Promise<void>;
}

/** The files of a form. They wait here until the tender or the bid that they belong to exists. */
export function useFileQueue(attached: Attachment[]): FileQueue {
  const [files, setFiles] = useState<Waiting[]>([]);
  const [refusals, setRefusals] = useState<string[]>([]);
  const [forbidden, setForbidden] = useState<FileSource | null>(null);
  // An uploaded file stays in view until the server's own list has it.
  const queued = files.filter(({ attachmentId }) => !attached.some(({ id }) => id === attachmentId));
  const update = (key: string, change: Partial<Waiting>): void =>
    setFiles((all) => all.map((file) => (file.key === key ? { ...file, ...change } : file)));

  const pick = useTask(
    async (source: FileSource) => {
      const picked = await pickFiles(source);
      setForbidden(picked ? null : source);
      const [taken, refused]: [Waiting[], string[]] = [[], []];
      for (const file of picked ?? []) {
        const refusal = pickedFileRefusal(file, attached.length + queued.length + taken.length);
        if (refusal) refused.push(`${file.name}: ${refusal}`);
        else taken.push({ ...file, key: randomUUID() });
      }
      setRefusals(refused);
      setFiles((all) => [...all, ...taken]);
    },
    { readOnly: true },
  );

  async function upload(owner: FileOwner, file: Waiting): Promise<boolean> {
    update(file.key, { progress: 0, failure: undefined });
    try {
      requireOnline();
      const { id } = await attachmentCalls.upload(owner, file, file.key, (progress) => update(file.key, { progress }));
      update(file.key, { progress: 1, attachmentId: id });
      return true;
    } catch (error) {
      update(file.key, { progress: undefined, failure: asFailure(error).message });
      return false;
    }
  }

  return {
    attached,
    queued,
    refusals,
    forbidden,
    pick,
    drop: (key) => setFiles((all) => all.filter((file) => file.key !== key)),
    async uploadAll(owner) {
      let allWent = true;
      for (const file of files) if (!file.attachmentId) allWent = (await upload(owner, file)) && allWent;
      return allWent;
    },
    async remove({ id }) {
      await attachmentCalls.remove(id);
      setFiles((all) => all.filter(({ attachmentId }) => attachmentId !== id));
    },
  };
}
