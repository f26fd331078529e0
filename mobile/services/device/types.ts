import type { Notification } from '@tender/models';

// What a module here and its web twin both implement.

/** `unsupported` is for a browser or device that has no alerts, whatever the user would allow. */
export type AlertPermission = 'granted' | 'refused' | 'unasked' | 'unsupported';

export type TappedAlert = Pick<Notification, 'id' | 'tenderId' | 'bidId'>;

export interface SystemAlerts {
  permission(): Promise<AlertPermission>;
  request(): Promise<AlertPermission>;
  show(notification: Notification): Promise<void>;
  /** Gives a function that stops listening. */
  onTap(open: (tapped: TappedAlert) => void): () => void;
  clear(): Promise<void>;
}

/** A file on this device, ready to upload. */
export interface LocalFile {
  name: string;
  size: number;
  /** What goes into the form data. */
  part: Blob;
}

export interface RemoteFile {
  path: string;
  /** For a file that is asked for by POST, which keeps a token out of the address. */
  body?: object;
  name: string;
  mimeType: string;
}

export interface DeviceFiles {
  /** Measures the real file, as pickers may report the original's size. */
  describe(uri: string, name: string): Promise<LocalFile>;
  /** Makes a file of text, for uploading. */
  fromText(text: string, name: string): LocalFile;
  read(uri: string): Promise<Uint8Array>;
  /** Downloads a file and hands it to the system. */
  open(file: RemoteFile, onBytes?: (received: number) => void): Promise<void>;
  clearDownloads(): void;
}

/** Texts that outlast a restart, each under its own key. All tabs of a browser share them. */
export interface RecordStorage {
  read(prefix: string): Promise<[key: string, text: string][]>;
  /** Without a text, removes the record. False means that the device did not take it, and still has the earlier one. */
  write(key: string, text: string | undefined): Promise<boolean>;
  removeWhere(isUnwanted: (key: string) => boolean): Promise<void>;
  /** Tells of what other tabs write. Gives a function that stops listening. */
  watch(listener: (key: string, text: string | undefined) => void): () => void;
  /** Tells the watchers at once of another tab's write to this record, if they have not heard of it yet. */
  catchUp(key: string): void;
}

/** The contents of picked files, for after a restart. */
export interface FileShelf {
  /** Gives the file's address, or nothing if the device cannot keep it. */
  put(file: LocalFile): Promise<string | undefined>;
  /** Nothing if the device has cleared it away since. */
  get(address: string, name: string): Promise<LocalFile | undefined>;
  removeWhere(isUnwanted: (address: string) => boolean): Promise<void>;
}
