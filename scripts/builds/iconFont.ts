import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';

import subsetFont from 'subset-font';

import { iconNames } from '../../mobile/styles/icons';

const ICON_SET = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const [FONT, CODE_POINTS] = [`${ICON_SET}/Fonts/MaterialIcons.ttf`, `${ICON_SET}/glyphmaps/MaterialIcons.json`];

/** Cuts the icon font and its table down to the app's icons. Gives the new files, by the imports that they replace. */
export async function cutIconFont(): Promise<Record<string, string>> {
  const require = createRequire(resolve('mobile/package.json'));
  const everyIcon = require(CODE_POINTS) as Record<string, number>;
  const used = Object.fromEntries(iconNames.map((name) => [name, everyIcon[name]!]));
  const glyphs = String.fromCodePoint(...Object.values(used));

  const [font, table] = [resolve('.cache/icons.woff2'), resolve('.cache/icons.json')];
  await mkdir('.cache', { recursive: true });
  await writeFile(font, await subsetFont(await readFile(require.resolve(FONT)), glyphs, { targetFormat: 'woff2' }));
  await writeFile(table, JSON.stringify(used));
  return { [FONT]: font, [CODE_POINTS]: table };
}
