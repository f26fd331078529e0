import { IconButton } from '@/components/buttons/IconButton';
import { LinkButton } from '@/components/buttons/LinkButton';
import { Across, Lines } from '@/components/layout/Lines';
import { Bar } from '@/components/ui/Bar';
import { Callout } from '@/components/ui/Callout';
import { fileSizeText } from '@/utils/numberText';
import type { QueuedFile } from '@/utils/viewState';

import { FileLabel } from './FileRow';

interface QueuedFileRowProps {
  file: QueuedFile;
  onRetry: () => void;
  /** Missing while the form is being sent. */
  onRemove: (() => void) | undefined;
}

export function QueuedFileRow({ file: { name, size, progress, failure }, onRetry, onRemove }: QueuedFileRowProps) {
  const state = progress === undefined ? 'not attached yet' : 'uploading';
  return (
    <Lines gap="xs">
      <Across>
        <Lines fill>
          <FileLabel name={name} note={`${fileSizeText(size)}, ${state}`} />
        </Lines>
        {onRemove && progress === undefined && <IconButton icon="close" label={`Remove ${name}`} onPress={onRemove} />}
      </Across>
      {progress !== undefined && <Bar share={progress} label={`Uploading ${name}`} />}
      {failure ? (
        <Callout tone="red" text={failure}>
          <LinkButton label="Retry" spokenLabel={`Retry ${name}`} icon="refresh" tone="red" onPress={onRetry} />
        </Callout>
      ) : null}
    </Lines>
  );
}
