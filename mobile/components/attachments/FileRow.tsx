import type { Attachment } from '@tender/models';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Across, Lines } from '@/components/layout/Lines';
import { AppText } from '@/components/ui/AppText';
import { Bar } from '@/components/ui/Bar';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { shared } from '@/styles/shared';
import type { FileOpening } from '@/utils/fileState';
import { fileSizeText } from '@/utils/numberText';

export function FileLabel({ name, note, struck }: { name: string; note: string; struck?: boolean }) {
  return (
    <Across>
      <Icon name={/\.(jpe?g|png)$/i.test(name) ? 'image' : 'description'} />
      <Lines gap="xs" fill>
        <AppText kind="small" tone={struck ? 'secondary' : 'teal'} bold style={struck && styles.struck}>
          {name}
        </AppText>
        <AppText kind="tiny" tone="secondary">
          {note}
        </AppText>
      </Lines>
    </Across>
  );
}

export function OpeningBar({ file, opening }: { file: Attachment; opening: FileOpening }) {
  const progress = opening.progressOf(file);
  return progress !== undefined && <Bar share={progress} label={`Opening ${file.fileName}`} />;
}

/** An attached file, which a tap opens. */
export function FileRow({ file, opening, end }: { file: Attachment; opening: FileOpening; end?: ReactNode }) {
  return (
    <Lines gap="xs">
      <Across>
        <Tappable accessibilityHint="Opens the file" onPress={() => opening.open(file)} style={shared.fill}>
          <FileLabel name={file.fileName} note={fileSizeText(file.sizeBytes)} />
        </Tappable>
        {end}
      </Across>
      <OpeningBar file={file} opening={opening} />
    </Lines>
  );
}

const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
});
