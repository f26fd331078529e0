import type { Attachment } from '@tender/models';
import type { ReactNode } from 'react';

import { Across, Lines } from '@/components/layout/Lines';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { shared } from '@/styles/shared';
import { fileSizeText } from '@/utils/numberText';

export function FileLabel({ name, note }: { name: string; note: string }) {
  return (
    <Across>
      <Icon name={/\.(jpe?g|png)$/i.test(name) ? 'image' : 'description'} />
      <Lines gap="xs" fill>
        <AppText kind="small" tone="teal" bold>
          {name}
        </AppText>
        <AppText kind="tiny" tone="secondary">
          {note}
        </AppText>
      </Lines>
    </Across>
  );
}

/** An attached file, which a tap opens. */
export function FileRow({
  file,
  onOpen,
  end,
}: {
  file: Attachment;
  onOpen: (file: Attachment) => void;
  end?: ReactNode;
}) {
  return (
    <Across>
      <Tappable accessibilityHint="Opens the file" onPress={() => onOpen(file)} style={shared.fill}>
        <FileLabel name={file.fileName} note={fileSizeText(file.sizeBytes)} />
      </Tappable>
      {end}
    </Across>
  );
}
