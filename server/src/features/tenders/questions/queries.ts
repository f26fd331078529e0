import { toTimestamp, type Page, type PageRequest, type Question } from '@tender/models';

import type { Db, Row } from '../../../platform/database/tables';
import { readPage, type ListOrder } from '../../../platform/paging';
import { found } from '../../../platform/refusal';
import { visiblePart } from '../../../purchase/access';
import type { Actor, Context } from '../../../purchase/context';
import { partsSharingNews } from '../../../purchase/parts';
import { visibleTo } from '../../../purchase/visibility';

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

/** For the answer to a retry. The tender may have been closed to the asker since. */
export async function questionById(db: Db, reader: Actor, id: string): Promise<Question> {
  const question = db
    .selectFrom('questions')
    .innerJoin('tenders', 'tenders.id', 'questions.tenderId')
    .selectAll('questions')
    .where('questions.id', '=', id)
    .where(visibleTo(reader));
  return questionView(found(await question.executeTakeFirst(), 'question'), reader);
}

export async function listQuestions(
  context: Context,
  actor: Actor,
  tenderId: string,
  request: PageRequest,
): Promise<Page<Question>> {
  const { tender, purchase } = await visiblePart(context, actor, tenderId);
  let query = context.db
    .selectFrom('questions')
    .selectAll()
    .where('tenderId', 'in', partsSharingNews(purchase, tender));
  if (actor.role === 'supplier')
    query = query.where((eb) => eb.or([eb('answeredAt', 'is not', null), eb('askerId', '=', actor.id)]));
  return readPage(query, newestFirst, request, (question) => questionView(question, actor));
}

/** For the buyer's record, oldest first. */
export async function questionsOn(db: Db, buyer: Actor, tenderIds: string[]): Promise<Question[]> {
  const asked = db.selectFrom('questions').selectAll().where('tenderId', 'in', tenderIds);
  return (await asked.orderBy('createdAt').orderBy('id').execute()).map((question) => questionView(question, buyer));
}
