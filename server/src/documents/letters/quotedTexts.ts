// Only notices and answers are quoted, which all of a tender's audience may read. A thread may hold a price.
import { quoted } from '@tender/models';

import type { Db } from '../../platform/database/tables';

/** Of one tender in one mail. The rest are on its page. */
const MAX_TEXTS = 100;

/** The lines that quote these notices and answered questions, as they read now and in this order. */
export async function quotedTexts(db: Db, news: { textId: string | null }[]): Promise<string[]> {
  const ids = [...new Set(news.flatMap(({ textId }) => textId ?? []))].slice(0, MAX_TEXTS);
  if (ids.length === 0) return [];
  const lines = new Map<string, string[]>();
  for (const { id, text } of await db.selectFrom('notices').select(['id', 'text']).where('id', 'in', ids).execute())
    lines.set(id, [`Notice: ${quoted(text)}`]);
  const questions = db.selectFrom('questions').select(['id', 'text', 'answer']).where('id', 'in', ids);
  for (const { id, text, answer } of await questions.execute())
    if (answer !== null) lines.set(id, [`Question: ${quoted(text)}`, `Answer: ${quoted(answer)}`]);
  return ids.flatMap((id) => lines.get(id) ?? []);
}
