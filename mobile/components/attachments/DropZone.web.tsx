import { useState, type DragEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAtDesk } from '@/components/layout/useAtDesk';
import { AppText } from '@/components/ui/AppText';
import { palette, radius, size, space, tones } from '@/styles/tokens';
import type { DroppedFile } from '@/utils/fileState';

import type { DropZoneProps } from './DropZone';

function filesOf({ items }: DataTransfer): DroppedFile[] {
  return Array.from(items).flatMap((item) => {
    const file = item.getAsFile();
    if (!file) return [];
    // A folder cannot be read. As an empty file it is refused by name, and the files beside it are still taken.
    const content = item.webkitGetAsEntry()?.isDirectory ? new Blob() : file;
    return { name: file.name, uri: URL.createObjectURL(content) };
  });
}

export function DropZone({ onDrop, children }: DropZoneProps) {
  const atDesk = useAtDesk();
  const [isOver, setOver] = useState(false);

  function accept(event: DragEvent): void {
    if (!event.dataTransfer.types.includes('Files')) return;
    event.preventDefault();
    setOver(true);
  }

  function drop(event: DragEvent): void {
    event.preventDefault();
    setOver(false);
    onDrop(filesOf(event.dataTransfer));
  }

  return (
    <div onDragEnter={accept} onDragOver={accept} onDragLeave={() => setOver(false)} onDrop={drop}>
      <View style={[atDesk && styles.zone, isOver && styles.over]}>
        {atDesk && (
          <AppText kind="small" tone="grey" centred>
            {isOver ? 'Let go to attach' : 'Drop files here, or choose them'}
          </AppText>
        )}
        <View style={styles.buttons}>{children}</View>
      </View>
    </div>
  );
}

const styles = StyleSheet.create({
  zone: {
    alignItems: 'center',
    padding: space.sm,
    paddingTop: space.xl,
    borderWidth: size.line,
    borderStyle: 'dashed',
    borderColor: palette.outline,
    borderRadius: radius.sm,
  },
  over: { borderColor: palette.teal, backgroundColor: tones.teal.tint },
  buttons: { maxWidth: '100%' },
});
