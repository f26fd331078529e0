import {
  answerInput,
  noticeInput,
  noticeSchema,
  pageOf,
  pageRequest,
  questionInput,
  questionSchema,
} from '@tender/models';

import { answerQuestion, askQuestion, correctAnswer } from './actions';
import { listNotices, noticeById, postNotice } from './notices';
import { listQuestions, questionById } from './queries';
import { endpoint, type Endpoint } from '../../../purchase/endpoint';

export const questionRoutes: Endpoint[] = [
  endpoint({
    route: 'GET /tenders/:id/questions',
    summary: 'List the questions; a supplier gets the answered ones and its own',
    access: 'account',
    query: pageRequest,
    gives: pageOf(questionSchema),
    handle: ({ context, actor, id, query }) => listQuestions(context, actor, id, query),
  }),
  endpoint({
    route: 'POST /tenders/:id/questions',
    summary: 'Ask the buyer a question, without your name',
    access: 'supplier',
    limit: 'questions',
    body: questionInput,
    gives: questionSchema,
    handle: ({ context, actor, id, body }) => askQuestion(context, actor, id, body.text),
    replay: ({ context, actor }, questionId) => questionById(context.db, actor, questionId),
  }),
  endpoint({
    route: 'POST /questions/:id/answer',
    summary: 'Answer a question, for everyone who can see the tender',
    access: 'buyer',
    body: answerInput,
    gives: questionSchema,
    handle: ({ context, actor, id, body }) => answerQuestion(context, actor, id, body),
    replay: ({ context, actor }, questionId) => questionById(context.db, actor, questionId),
  }),
  endpoint({
    route: 'PATCH /questions/:id/answer',
    summary: 'Correct an answer; it is marked as corrected, and suppliers are told',
    access: 'buyer',
    body: answerInput,
    gives: questionSchema,
    handle: ({ context, actor, id, body }) => correctAnswer(context, actor, id, body),
    replay: ({ context, actor }, questionId) => questionById(context.db, actor, questionId),
  }),
  endpoint({
    route: 'GET /tenders/:id/notices',
    summary: "List the buyer's notices, newest first",
    access: 'account',
    query: pageRequest,
    gives: pageOf(noticeSchema),
    handle: ({ context, actor, id, query }) => listNotices(context, actor, id, query),
  }),
  endpoint({
    route: 'POST /tenders/:id/notices',
    summary: 'Post a notice to everyone who can see a published tender; it changes no term',
    access: 'buyer',
    body: noticeInput,
    gives: noticeSchema,
    handle: ({ context, actor, id, body }) => postNotice(context, actor, id, body.text),
    replay: ({ context }, noticeId) => noticeById(context.db, noticeId),
  }),
];
