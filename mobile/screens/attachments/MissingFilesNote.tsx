import { isolated, type Attachment } from '@tender/models';

import { LinkButton } from '@/components/buttons/LinkButton';
import { Callout } from '@/components/ui/Callout';
import { useMissingFiles } from '@/hooks/attachments/useMissingFiles';

const titles = {
  bid: { one: 'A file is missing from your bid', several: 'Files are missing from your bid' },
  quote: { one: 'A file is missing from this quote', several: 'Files are missing from this quote' },
  tender: { one: 'A file is missing from this tender', several: 'Files are missing from this tender' },
};

interface MissingFilesNoteProps {
  of: keyof typeof titles;
  formId: string;
  attached: Attachment[];
  /** Opens the form that holds them. */
  onAdd: () => void;
}

export function MissingFilesNote({ of, formId, attached, onAdd }: MissingFilesNoteProps) {
  const names = useMissingFiles(formId, attached);
  if (names.length === 0) return null;
  const isOne = names.length === 1;
  return (
    <Callout
      tone="amber"
      icon="attach-file"
      title={titles[of][isOne ? 'one' : 'several']}
      text={`Picked on this device, and not sent: ${names.map(isolated).join(', ')}`}
    >
      <LinkButton tone="amber" label={isOne ? 'Add the file' : 'Add the files'} onPress={onAdd} />
    </Callout>
  );
}
