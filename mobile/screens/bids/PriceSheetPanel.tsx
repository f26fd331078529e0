import { counted, coverageText, type PriceSheetReading } from '@tender/models';

import { LinkButton } from '@/components/buttons/LinkButton';
import { PushButton } from '@/components/buttons/PushButton';
import { Dialog } from '@/components/dialogs/Dialog';
import { MarkDialog } from '@/components/dialogs/MarkDialog';
import { RowRemarks } from '@/components/items/RowRemarks';
import { Across } from '@/components/layout/Lines';
import { AppText } from '@/components/ui/AppText';
import { FailureNote } from '@/components/ui/FailureNote';
import type { Sender, SenderWords } from '@/hooks/bids/sender';
import { usePriceSheet, type PriceSheet } from '@/hooks/bids/usePriceSheet';
import type { Pricing } from '@/hooks/bids/usePricing';
import type { FormLine } from '@/utils/typedLines';

function ReadingDialog({
  reading,
  lines,
  sheet,
  words,
}: {
  reading: PriceSheetReading;
  lines: FormLine[];
  sheet: PriceSheet;
  words: SenderWords;
}) {
  const { prices, problems } = reading;
  const read = prices.filter(({ unitPrice }) => unitPrice !== null).length;
  const typed = lines.filter(({ price, note }) => price || note).length;
  return (
    <Dialog
      icon="grid-on"
      title={`The sheet prices ${coverageText(read, lines.length)} items`}
      closeLabel="Cancel"
      onClose={sheet.dismiss}
      buttons={read > 0 && <PushButton label="Fill the form" onPress={sheet.fillForm} />}
    >
      <AppText centred>
        {typed > 0 && `It replaces the ${counted(typed, 'line')} that the form holds now. `}
        {words.sheetIsUnsent}
      </AppText>
      <RowRemarks tone="amber" title="Rows to check" remarks={problems} />
    </Dialog>
  );
}

/** The way to price a list in a spreadsheet. */
export function PriceSheetPanel({ sender: { tender, words }, pricing }: { sender: Sender; pricing: Pricing }) {
  const sheet = usePriceSheet(tender, pricing);
  const { download, upload, reading } = sheet;
  return (
    <>
      <Across wrap>
        <LinkButton icon="download" label="Download price sheet" busy={download.busy} onPress={download.run} />
        <LinkButton icon="upload" label="Upload price sheet" busy={upload.busy} onPress={upload.run} />
      </Across>
      <FailureNote failure={upload.failure} />
      {reading?.question && <MarkDialog question={reading.question} answer={upload.run} cancel={sheet.dismiss} />}
      {reading?.question === null && (
        <ReadingDialog reading={reading} lines={pricing.lines} sheet={sheet} words={words} />
      )}
    </>
  );
}
