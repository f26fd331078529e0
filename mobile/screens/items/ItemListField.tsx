import { counted, isolated, MAX_ITEMS, TOO_MANY_ITEMS } from '@tender/models';
import { useState, type ReactNode } from 'react';

import { LinkButton } from '@/components/buttons/LinkButton';
import { Panel } from '@/components/data/Panel';
import { LinePages } from '@/components/items/LinePages';
import { Across } from '@/components/layout/Lines';
import { Pending } from '@/components/layout/Loaded';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { FailureNote } from '@/components/ui/FailureNote';
import { useSteadyCallback } from '@/hooks/core/useSteadyCallback';
import type { ItemListDraft } from '@/hooks/items/useItemList';
import { useListImport } from '@/hooks/items/useListImport';
import type { ItemLine } from '@/utils/itemLines';

import { LineDialog } from './LineDialog';
import { PasteDialog } from './PasteDialog';
import { PreviewDialog } from './PreviewDialog';

/** A number is the place of the line that is being edited. */
type OpenDialog = 'add' | 'paste' | 'preview' | number;

interface ItemListFieldProps {
  list: ItemListDraft;
  /** The terms that only a list has. */
  children: ReactNode;
}

function ListEditor({ list, lines, children }: ItemListFieldProps & { lines: ItemLine[] }) {
  const [dialog, setDialog] = useState<OpenDialog>();
  const [section, setSection] = useState(lines.at(-1)?.section ?? '');
  const { pick, paste, preview, clear } = useListImport(() => setDialog('preview'));
  const close = (): void => setDialog(undefined);
  const edited = typeof dialog === 'number' && lines[dialog];
  const isFull = lines.length >= MAX_ITEMS;

  return (
    <>
      {lines.length === 0 && (
        <AppText kind="small" tone="secondary">
          Suppliers then give a price for each item. Your own Excel or CSV file will do as it is.
        </AppText>
      )}
      <Across wrap gap="md">
        {!isFull && <LinkButton icon="add" label="Add an item" onPress={() => setDialog('add')} />}
        <LinkButton icon="content-paste" label="Paste cells" onPress={() => setDialog('paste')} />
        <LinkButton icon="upload-file" label="Pick a spreadsheet" busy={pick.busy} onPress={pick.run} />
      </Across>
      <FailureNote failure={pick.failure} />
      {isFull && <Callout tone="grey" text={TOO_MANY_ITEMS} />}
      {preview?.isEdited && dialog !== 'preview' && (
        <Callout tone="amber" text={`${isolated(preview.name)}: not added yet.`}>
          <LinkButton label="Back to the preview" onPress={() => setDialog('preview')} />
        </Callout>
      )}
      <LinePages
        lines={lines}
        inView={list.inView}
        onShow={list.show}
        onQuantity={useSteadyCallback(list.setQuantity)}
        onRemove={useSteadyCallback(list.remove)}
        onEdit={setDialog}
      />
      {list.undo && (
        <Callout live tone="grey" icon="delete-outline" text={list.undo.what}>
          <LinkButton label="Undo" onPress={list.undo.run} />
        </Callout>
      )}
      {lines.length > 0 && (
        <>
          {children}
          <LinkButton tone="red" icon="close" label="Remove the list" onPress={() => list.replace([])} />
        </>
      )}

      {dialog === 'add' && !isFull && (
        <LineDialog
          // It stays open, with empty fields, for the next item.
          key={lines.length}
          title={`Item ${lines.length + 1}`}
          initial={{ description: '', quantity: '', unit: '', code: '', section }}
          keepAs={`item ${list.tenderId ?? 'new'}`}
          confirmLabel="Add"
          closeLabel="Close"
          onLine={(line) => {
            list.add(line);
            setSection(line.section);
          }}
          onClose={close}
        />
      )}
      {edited && (
        <LineDialog
          title={`Item ${dialog + 1}`}
          initial={edited}
          confirmLabel="Change"
          closeLabel="Back"
          onLine={(line) => {
            list.change(dialog, line);
            close();
          }}
          onClose={close}
        />
      )}
      {dialog === 'paste' && <PasteDialog paste={paste} onClose={close} />}
      {dialog === 'preview' && preview && (
        <PreviewDialog preview={preview} list={list} onTaken={clear} onClose={close} />
      )}
    </>
  );
}

/** One quiet link, until the buyer asks for a list or the tender has one. */
export function ItemListField({ list, children }: ItemListFieldProps) {
  const [isWanted, setWanted] = useState(false);
  const { lines, hasItems, undo } = list;
  if (!isWanted && !hasItems && !undo)
    return (
      <LinkButton
        icon="format-list-numbered"
        label="Buying several items? Make a list"
        onPress={() => setWanted(true)}
      />
    );
  return (
    <Panel
      title="Items"
      aside={lines?.length ? <AppText tone="secondary">{counted(lines.length, 'item')}</AppText> : null}
    >
      {lines ? (
        <ListEditor list={list} lines={lines}>
          {children}
        </ListEditor>
      ) : (
        <Pending remote={list.remote} title="The items cannot be shown" />
      )}
    </Panel>
  );
}
