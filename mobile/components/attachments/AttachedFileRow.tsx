import type { Attachment } from '@tender/models';

import { IconButton } from '@/components/buttons/IconButton';
import { LinkButton } from '@/components/buttons/LinkButton';
import { Across, Lines } from '@/components/layout/Lines';
import type { FileOpening } from '@/utils/fileState';

import { FileLabel, FileRow } from './FileRow';

interface AttachedFileRowProps {
  file: Attachment;
  opening: FileOpening;
  isRemoved: boolean;
  /** Missing while the form is being sent. */
  onToggle: (() => void) | undefined;
}

/** An attached file in a form, where it can be marked for removal. */
export function AttachedFileRow({ file, opening, isRemoved, onToggle }: AttachedFileRowProps) {
  const { fileName } = file;
  if (!isRemoved) {
    const remove = onToggle && <IconButton icon="delete-outline" label={`Remove ${fileName}`} onPress={onToggle} />;
    return <FileRow file={file} opening={opening} end={remove} />;
  }
  return (
    <Across>
      <Lines fill>
        <FileLabel struck name={fileName} note="Removed when you save" />
      </Lines>
      {onToggle && <LinkButton icon="undo" label="Keep" spokenLabel={`Keep ${fileName}`} onPress={onToggle} />}
    </Across>
  );
}
