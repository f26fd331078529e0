import { fileTypes, type DecimalMark, type PriceSheetReading, type PublishedTender } from '@tender/models';
import { useState } from 'react';

import { useTask } from '@/hooks/core/useTask';
import { deviceFiles } from '@/services/device/files';
import { pickSheet } from '@/services/device/pickers';
import type { LocalFile } from '@/services/device/types';
import { bidCalls } from '@/services/entities/bids';
import { typedUnitPrice } from '@/utils/typedLines';
import type { Task } from '@/utils/viewState';

import type { Pricing } from './usePricing';

export interface PriceSheet {
  download: Task;
  /** Without a mark it asks for a file; with one it reads the same file again. */
  upload: Task<[mark?: DecimalMark]>;
  /** What was read, until it is put into the form or dismissed. */
  reading: PriceSheetReading | undefined;
  fillForm: () => void;
  dismiss: () => void;
}

export function usePriceSheet({ id, reference }: PublishedTender, { lines, edit }: Pricing): PriceSheet {
  const [held, setHeld] = useState<{ file: LocalFile; reading: PriceSheetReading }>();
  const dismiss = (): void => setHeld(undefined);

  async function readFile(decimalMark?: DecimalMark): Promise<void> {
    const file = held?.file ?? (await pickSheet());
    dismiss();
    if (file) setHeld({ file, reading: await bidCalls.readPriceSheet(id, file, { decimalMark }) });
  }

  /** Every line is replaced, so that one which was emptied in the sheet is not offered by mistake. */
  function fillForm(): void {
    const read = new Map(held?.reading.prices.map((price) => [price.itemId, price]));
    edit(
      lines.map(({ item }) => {
        const { unitPrice = null, note = '' } = read.get(item.id) ?? {};
        return { item, price: typedUnitPrice(unitPrice), note };
      }),
    );
    dismiss();
  }

  const sheet = { path: bidCalls.priceSheet(id), name: `${reference} price sheet.xlsx`, mimeType: fileTypes.xlsx };
  return {
    download: useTask(() => deviceFiles.open(sheet), { toast: true, readOnly: true }),
    upload: useTask(readFile, { readOnly: true }),
    reading: held?.reading,
    fillForm,
    dismiss,
  };
}
