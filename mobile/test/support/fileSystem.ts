// expo-file-system's File API over a real folder, with the refusals that its native side makes.
import fs from 'node:fs';
import { join } from 'node:path';

import { scratchDir } from '../../../server/test/support/files';

export const Paths = { cache: scratchDir() };

class Entry {
  uri;

  constructor(...parts) {
    this.uri = join(...parts.map((part) => part.uri ?? part));
  }

  get exists() {
    return fs.existsSync(this.uri);
  }

  delete = () => fs.rmSync(this.uri, { recursive: true });
}

export class Directory extends Entry {
  create = ({ idempotent }) => fs.mkdirSync(this.uri, { recursive: idempotent });
}

export class File extends Entry {
  get size() {
    return fs.statSync(this.uri).size;
  }

  write = (content) => fs.writeFileSync(this.uri, content);
  bytes = async () => new Uint8Array(fs.readFileSync(this.uri));

  async move(to, { overwrite }) {
    if (to.exists && !overwrite) throw new Error('Destination already exists');
    fs.renameSync(this.uri, to.uri);
  }

  static async downloadFileAsync(url, file, { headers, idempotent, signal }) {
    if (/[#%]/.test(file.uri) || (file.exists && !idempotent)) throw new Error('Unable to download');
    const response = await fetch(url, { headers, signal });
    if (!response.ok) throw new Error(`Response has status ${response.status}`);
    fs.writeFileSync(file.uri, Buffer.from(await response.arrayBuffer()));
    return file;
  }
}
