import { useState } from 'react';

import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { Labelled } from '@/components/form/Labelled';
import { TextBox } from '@/components/form/TextBox';
import type { Task } from '@/utils/viewState';

export function PasteDialog({ paste, onClose }: { paste: Task<[string]>; onClose: () => void }) {
  const [cells, setCells] = useState('');
  return (
    <ConfirmDialog
      title="Paste cells"
      icon="content-paste"
      confirmLabel="Read them"
      task={{ ...paste, run: () => paste.run(cells) }}
      onClose={onClose}
    >
      <Labelled label="Cells" hint="Copy the rows in your spreadsheet, with their header if they have one.">
        <TextBox
          aria-label="Cells"
          multiline
          numberOfLines={6}
          autoFocus
          autoCorrect={false}
          value={cells}
          onChangeText={setCells}
        />
      </Labelled>
    </ConfirmDialog>
  );
}
