import { counted, isolated, MAX_ITEMS, TOO_MANY_ITEMS } from '@tender/models';
import { useState } from 'react';
import { View } from 'react-native';

import { ButtonRow } from '@/components/buttons/ButtonRow';
import { PushButton } from '@/components/buttons/PushButton';
import { Dialog } from '@/components/dialogs/Dialog';
import { Labelled } from '@/components/form/Labelled';
import { ColumnChoices } from '@/components/items/ColumnChoices';
import { LinePages } from '@/components/items/LinePages';
import { RowRemarks } from '@/components/items/RowRemarks';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { FailureNote } from '@/components/ui/FailureNote';
import type { ItemListDraft } from '@/hooks/items/useItemList';
import type { ListPreview } from '@/hooks/items/useListImport';
import type { LineInView } from '@/utils/viewState';

function SheetChoice({ preview: { reading, chooseSheet } }: { preview: ListPreview }) {
  if (reading.sheets.length < 2) return null;
  return (
    <Labelled label="Sheet">
      <View role="radiogroup" aria-label="Sheet">
        <ChipRow>
          {reading.sheets.map((name) => (
            <Chip
              key={name}
              role="radio"
              label={name}
              selected={name === reading.sheet}
              onPress={() => chooseSheet(name)}
            />
          ))}
        </ChipRow>
      </View>
    </Labelled>
  );
}

interface PreviewDialogProps {
  preview: ListPreview;
  list: ItemListDraft;
  onTaken: () => void;
  onClose: () => void;
}

/** What was read from a file or from pasted cells, before any of it joins the list. */
export function PreviewDialog({ preview, list, onTaken, onClose }: PreviewDialogProps) {
  const { name, reading, lines, rows, problems, leftOut, rereading } = preview;
  const { question } = reading;
  const [inView, show] = useState<LineInView>();
  const held = list.lines?.length ?? 0;
  const canReplace = !question && lines.length > 0 && lines.length <= MAX_ITEMS;
  const canAdd = canReplace && held + lines.length <= MAX_ITEMS;
  const taking = (take: ItemListDraft['append']) => ({
    busy: rereading.busy,
    onPress() {
      if (rereading.busy) return;
      take(lines);
      onTaken();
    },
  });

  const notice = (
    <>
      <FailureNote failure={rereading.failure} />
      {held + lines.length > MAX_ITEMS && (
        <Callout tone="amber" text={`${TOO_MANY_ITEMS} With these it would have ${held + lines.length}.`} />
      )}
      {question && (
        <Callout tone="amber" icon="help-outline" title={question.text}>
          <ButtonRow>
            {question.answers.map(({ label, decimalMark }) => (
              <PushButton key={label} label={label} onPress={() => preview.answer(decimalMark)} />
            ))}
          </ButtonRow>
        </Callout>
      )}
    </>
  );
  const buttons = (
    <>
      {canReplace && held > 0 && <PushButton kind="secondary" label="Replace the list" {...taking(list.replace)} />}
      {canAdd && <PushButton label={`Add ${counted(lines.length, 'item')}`} {...taking(list.append)} />}
    </>
  );
  return (
    <Dialog wide title="Check what was read" closeLabel="Back" onClose={onClose} notice={notice} buttons={buttons}>
      <AppText centred aria-live="polite">
        {isolated(name)}: {rereading.busy ? 'reading…' : counted(lines.length, 'item')}
      </AppText>
      {lines.length === 0 && <Callout tone="amber" text="No items were found. Say below what each column holds." />}
      <SheetChoice preview={preview} />
      <ColumnChoices columns={reading.columns} startsOpen={lines.length === 0} onChoose={preview.choosePart} />
      <RowRemarks tone="amber" title="Rows to check" remarks={problems} />
      <RowRemarks tone="grey" title="Rows left out" remarks={leftOut} />
      {lines.length > 0 && (
        <AppText kind="small" tone="secondary">
          Items go by their row numbers here. You can also change them after adding them.
        </AppText>
      )}
      <LinePages
        lines={lines}
        file={{ rows, remarks: new Map(problems.map(({ row, message }) => [row, message])) }}
        inView={inView}
        onShow={show}
        onQuantity={preview.setQuantity}
        onRemove={preview.remove}
      />
    </Dialog>
  );
}
