import { toTimestamp, type Page, type PageRequest, type Question } from '@tender/models';

import type { Actor, Context } from '../core/context';
import { readPage, type ListOrder } from '../core/paging';
import type { Db, Row } from '../database/tables';
import { visibleTender } from '../tenderChange/access';

const newestFirst: ListOrder = {
  direction: 'desc',
  columns: { 'questions.createdAt': 'number', 'questions.id': 'text' },
};

/** The asker is never named, not even to the buyer. */
export function questionView(question: Row<'questions'>, reader: Actor): Question {
  return {
    id: question.id,
    tenderId: question.tenderId,
    text: question.text,
    answer: question.answer,
    mine: question.askerId === reader.id,
    createdAt: toTimestamp(question.createdAt),
    answeredAt: toTimestamp(question.answeredAt),
    correctedAt: toTimestamp(question.correctedAt),
  };
}

/** For the answer to a retry, whose first call has already been allowed. */
export async function questionById(db: Db, reader: Actor, id: string): Promise<Question> {
  return questionView(
    await db.selectFrom('questions').selectAll().where('id', '=', id).executeTakeFirstOrThrow(),
    reader,
  );
}

export async function listQuestions(
  context: Context,
  actor: Actor,
  tenderId: string,
  request: PageRequest,
): Promise<Page<Question>> {
  await visibleTender(context, actor, tenderId);
  let query = context.db.selectFrom('questions').selectAll().where('tenderId', '=', tenderId);
  if (actor.role === 'supplier')
    query = query.where((eb) => eb.or([eb('answeredAt', 'is not', null), eb('askerId', '=', actor.id)]));
  return readPage(query, newestFirst, request, (question) => questionView(question, actor));
}
