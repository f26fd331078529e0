// Loaded before the built server and its threads. It adds the URL of each module that they load to the file LOADS_FILE.
import { appendFileSync } from 'node:fs';
import module from 'node:module';

export function load(url, context, nextLoad) {
  appendFileSync(process.env.LOADS_FILE, `${url}\n`);
  return nextLoad(url, context);
}

// Node 20 runs hooks in a thread of their own, which loads this file again.
if (module.registerHooks) module.registerHooks({ load });
else if (!import.meta.url.endsWith('?hooks')) module.register(`${import.meta.url}?hooks`);
