import { MAX_FILES } from '@tender/models';
import { Linking } from 'react-native';

import { AttachedFileRow } from '@/components/attachments/AttachedFileRow';
import { DropZone } from '@/components/attachments/DropZone';
import { QueuedFileRow } from '@/components/attachments/QueuedFileRow';
import { LinkButton } from '@/components/buttons/LinkButton';
import { LinkRow } from '@/components/buttons/LinkRow';
import { Panel } from '@/components/data/Panel';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { FailureNote } from '@/components/ui/FailureNote';
import type { FileQueue } from '@/hooks/attachments/useFileQueue';
import { useOpenFile } from '@/hooks/attachments/useOpenFile';
import type { Task } from '@/utils/viewState';

/** The files of a form. `sending` is the form's own task, which makes the changes. */
export function FilesPanel({ files, sending }: { files: FileQueue; sending: Task }) {
  const opening = useOpenFile();
  const { pick, forbidden } = files;
  return (
    <Panel title="Files">
      <AppText kind="small" tone="secondary">
        PDF, DOCX, XLSX, JPG or PNG. Up to {MAX_FILES} files of 20 MB each.
      </AppText>
      {files.attached.map((file) => (
        <AttachedFileRow
          key={file.id}
          file={file}
          opening={opening}
          isRemoved={files.removedIds.includes(file.id)}
          onToggle={sending.busy ? undefined : () => files.toggleRemoval(file.id)}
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
        <DropZone onDrop={pick.run}>
          <LinkRow>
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
          </LinkRow>
        </DropZone>
      )}
    </Panel>
  );
}
