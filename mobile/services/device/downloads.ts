import { Directory, File, Paths } from 'expo-file-system';

export const downloads = (): Directory => new Directory(Paths.cache, 'downloads');

/** Characters such as # and % break a file URI, and a name has at most 255 bytes, so a long one loses its middle. */
const cacheName = (name: string): string =>
  name.replace(/[^\p{L}\p{N}.-]+/gu, '_').replace(/^(.{30}).+(.{30})$/u, '$1$2');

/** Where a file waits to be handed on. Whoever receives it sees this name. */
export function downloadFile(name: string): File {
  downloads().create({ idempotent: true });
  return new File(downloads(), cacheName(name));
}
