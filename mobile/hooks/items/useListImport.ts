import {
  MAX_SHEET_BYTES,
  type ColumnChoice,
  type ColumnPart,
  type DecimalMark,
  type ListChoices,
  type ListReading,
  type ReadColumn,
  type RowRemark,
} from '@tender/models';
import { useMemo, useState } from 'react';

import { useTask } from '@/hooks/core/useTask';
import { deviceFiles } from '@/services/device/files';
import { pickSheet } from '@/services/device/pickers';
import type { LocalFile } from '@/services/device/types';
import { itemCalls } from '@/services/entities/items';
import { Failure } from '@/utils/failure';
import { lineOf, type ItemLine } from '@/utils/itemLines';
import { fileSizeText } from '@/utils/numberText';
import type { Task } from '@/utils/viewState';

export interface ListPreview {
  name: string;
  reading: ListReading;
  lines: ItemLine[];
  /** The file's row of each line. */
  rows: number[];
  /** Those that she has not dealt with yet. */
  problems: RowRemark[];
  leftOut: ListReading['leftOut'];
  isEdited: boolean;
  setQuantity: (index: number, typed: string) => void;
  remove: (index: number) => void;
  chooseSheet: (sheet: string) => void;
  choosePart: (letter: string, part: ColumnPart | null) => void;
  answer: (decimalMark: DecimalMark) => void;
  rereading: Task<[LocalFile, ListChoices]>;
}

export interface ListImport {
  pick: Task;
  paste: Task<[string]>;
  preview: ListPreview | undefined;
  clear: () => void;
}

interface Read {
  file: LocalFile;
  choices: ListChoices;
  reading: ListReading;
}

/** What she did to a row in the preview: typed its quantity, or with null removed it. */
type RowEdits = ReadonlyMap<number, string | null>;

/** Only the description can come from several columns, so any other part leaves the column that had it. */
function withPart(columns: ReadColumn[], letter: string, part: ColumnPart | null): ColumnChoice {
  return Object.fromEntries(
    columns.flatMap((column) => {
      const isTakenOver = column.part === part && part !== 'description';
      const now = column.letter === letter ? part : isTakenOver ? null : column.part;
      return now ? [[column.letter, now]] : [];
    }),
  );
}

/** A list on its way in from a file or from pasted cells. `onRead` is called when there is a new one to look at. */
export function useListImport(onRead: () => void): ListImport {
  const [read, setRead] = useState<Read>();
  const [edits, setEdits] = useState<RowEdits>(new Map());

  async function readAs(file: LocalFile, choices: ListChoices): Promise<void> {
    if (file.size > MAX_SHEET_BYTES)
      throw new Failure('refused', `A list's file can be at most ${fileSizeText(MAX_SHEET_BYTES)}.`);
    const reading = await itemCalls.read(file, choices);
    if (file !== read?.file || reading.sheet !== read.reading.sheet) setEdits(new Map());
    setRead({ file, choices, reading });
  }

  async function start(file: LocalFile | undefined): Promise<void> {
    if (!file) return;
    await readAs(file, {});
    onRead();
  }

  const pick = useTask(async () => start(await pickSheet()), { readOnly: true });
  const paste = useTask((cells: string) => start(deviceFiles.fromText(cells, 'Pasted cells')), { readOnly: true });
  const rereading = useTask(readAs, { readOnly: true });
  const found = useMemo(() => read?.reading.items.map((item) => ({ row: item.row, line: lineOf(item) })) ?? [], [read]);

  function previewOf({ file, choices, reading }: Read): ListPreview {
    const kept = found.filter(({ row }) => edits.get(row) !== null);
    const rows = kept.map(({ row }) => row);
    const edit = (index: number, typed: string | null): void => setEdits(new Map(edits).set(rows[index] ?? 0, typed));
    const reread = (next: ListChoices): void => void rereading.run(file, next);
    const sheet = reading.sheet ?? undefined;
    return {
      name: file.name,
      reading,
      rows,
      lines: kept.map(({ row, line }) => (edits.has(row) ? { ...line, quantity: edits.get(row) ?? '' } : line)),
      problems: reading.problems.filter(({ row }) => !edits.has(row)),
      leftOut: [
        ...found
          .filter(({ row }) => edits.get(row) === null)
          .map(({ row, line }) => ({ row, message: 'You removed it.', text: line.description })),
        ...reading.leftOut,
      ],
      isEdited: edits.size > 0,
      setQuantity: edit,
      remove: (index) => edit(index, null),
      chooseSheet: (chosen) => reread({ sheet: chosen }),
      choosePart(letter, part) {
        // The answer about `6,000` was given for one column.
        const decimalMark = part === 'quantity' ? undefined : choices.decimalMark;
        reread({ sheet, decimalMark, columns: withPart(reading.columns, letter, part) });
      },
      answer: (decimalMark) => reread({ ...choices, sheet, decimalMark }),
      rereading,
    };
  }

  return { pick, paste, preview: read && previewOf(read), clear: () => setRead(undefined) };
}
