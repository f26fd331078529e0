import { IconButton } from '@/components/buttons/IconButton';
import { LinkButton } from '@/components/buttons/LinkButton';
import { Across, Lines } from '@/components/layout/Lines';
import { Bar } from '@/components/ui/Bar';
import { Callout } from '@/components/ui/Callout';
import type { QueuedFile } from '@/utils/fileState';
import { fileSizeText } from '@/utils/numberText';

import { FileLabel } from './FileRow';

interface QueuedFileRowProps {
  file: QueuedFile;
  onRetry: () => void;
  /** Missing while the form is being sent. */
  onRemove: (() => void) | undefined;
}

export function QueuedFileRow({ file, onRetry, onRemove }: QueuedFileRowProps) {
  const { name, size, progress, failure, isMissing, isUnkept } = file;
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
      {isMissing && <Callout tone="amber" text="This device no longer has this file. Pick it again, or remove it." />}
      {isUnkept && !isMissing && progress === undefined && (
        <Callout tone="amber" text="This device cannot keep this file. Send it before you close the app." />
      )}
      {failure && (
        <Callout tone="red" text={failure.message}>
          {failure.isPassing && (
            <LinkButton label="Retry" spokenLabel={`Retry ${name}`} icon="refresh" tone="red" onPress={onRetry} />
          )}
        </Callout>
      )}
    </Lines>
  );
}
