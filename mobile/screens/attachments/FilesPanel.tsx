import { MAX_FILES, type Attachment } from '@tender/models';
import { useState } from 'react';
import { Linking } from 'react-native';

import { FileRow } from '@/components/attachments/FileRow';
import { QueuedFileRow } from '@/components/attachments/QueuedFileRow';
import { IconButton } from '@/components/buttons/IconButton';
import { LinkButton } from '@/components/buttons/LinkButton';
import { Panel } from '@/components/data/Panel';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { Across } from '@/components/layout/Lines';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { FailureNote } from '@/components/ui/FailureNote';
import type { FileQueue } from '@/hooks/attachments/useFileQueue';
import { useOpenFile } from '@/hooks/attachments/useOpenFile';
import { useTask } from '@/hooks/core/useTask';
import type { Task } from '@/utils/viewState';

function RemovalDialog({ file, files, onClose }: { file: Attachment; files: FileQueue; onClose: () => void }) {
  const removal = useTask(() => files.remove(file).then(onClose));
  return (
    <ConfirmDialog
      danger
      icon="delete-outline"
      title="Remove this file?"
      text={file.fileName}
      confirmLabel="Remove"
      task={removal}
      onClose={onClose}
    />
  );
}

/** The files of a form. `sending` is the form's own task, which uploads whatever waits. */
export function FilesPanel({ files, sending }: { files: FileQueue; sending: Task }) {
  const [removing, setRemoving] = useState<Attachment>();
  const opening = useOpenFile();
  const { pick, forbidden } = files;
  return (
    <Panel title="Files">
      <AppText kind="small" tone="secondary">
        PDF, DOCX, XLSX, JPG or PNG. Up to {MAX_FILES} files of 20 MB each.
      </AppText>
      {files.attached.map((file) => (
        <FileRow
          key={file.id}
          file={file}
          opening={opening}
          end={<IconButton icon="delete-outline" label={`Remove ${file.fileName}`} onPress={() => setRemoving(file)} />}
        />
      ))}
      {files.queued.map((file) => (
        <QueuedFileRow
          key={file.key}
          file={file}
          onRetry={sending.run}
          onRemove={sending.busy ? undefined : () => files.drop(file.key)}
        />
      ))}
      {files.refusals.length > 0 && <Callout tone="red" text={files.refusals.join('\n')} />}
      <FailureNote failure={pick.failure} />
      {forbidden && (
        <Callout
          tone="amber"
          text={`To attach a photo, the app needs your permission to use the ${forbidden}. You can allow it in Settings.`}
        >
          <LinkButton tone="amber" icon="settings" label="Open Settings" onPress={() => void Linking.openSettings()} />
        </Callout>
      )}
      {!sending.busy && (
        <Across wrap gap="lg">
          <LinkButton
            icon="attach-file"
            label="Document"
            spokenLabel="Attach a document"
            onPress={() => pick.run('documents')}
          />
          <LinkButton
            icon="photo-library"
            label="Gallery"
            spokenLabel="Attach from the gallery"
            onPress={() => pick.run('gallery')}
          />
          <LinkButton
            icon="photo-camera"
            label="Camera"
            spokenLabel="Attach from the camera"
            onPress={() => pick.run('camera')}
          />
        </Across>
      )}
      {removing && <RemovalDialog file={removing} files={files} onClose={() => setRemoving(undefined)} />}
    </Panel>
  );
}
