import { MAX_PAGE, type Page } from '@tender/models';

import { read, type Source } from './calls';

export async function readAll<Item>(list: Source<Page<Item>>): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await read(list, { cursor, limit: MAX_PAGE });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
