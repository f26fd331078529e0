// Calls every route in the OpenAPI document, and keeps all that comes back.
import readXlsxFile from 'read-excel-file/node';

import { mailUnread, outboxEmptied } from './mail';
import { writes } from './writes';
import { PASSWORD } from '../client';

/** Each operation, by a name such as `GET /bids/{id}`. */
export async function operationsOf({ world }) {
  const { paths } = await world.stranger.get('/openapi.json');
  return Object.fromEntries(
    Object.entries(paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, operation]) => [`${method.toUpperCase()} ${path}`, operation]),
    ),
  );
}

/** One path for each id that fits each parameter. */
function pathsFor(template, ids) {
  const [parameter, kind] = /(?<=([^/]+)\/)\{\w+\}/.exec(template) ?? [];
  if (!parameter) return [template];
  if (!ids[kind]?.length) throw new Error(`The seal's scene needs some ${kind} to try in ${template}.`);
  return ids[kind].flatMap((id) => pathsFor(template.replace(parameter, id), ids));
}

/** No query, and then each value of each parameter that has few. */
function queriesFor({ parameters = [] }, { tenders }) {
  const samples = {
    q: ['1234', 'marker', 'alder'],
    invited: [true],
    limit: [1],
    tenderId: tenders,
    invitedTo: tenders,
  };
  // An export takes a thread of its own, and its order is the comparison's, which is read in every order.
  const isExport = parameters.some(({ name }) => name === 'format');
  const queries = parameters
    .filter(({ name }) => !(isExport && name === 'sort'))
    .filter((parameter) => parameter.in === 'query')
    .flatMap(({ name, schema }) =>
      (schema.enum ?? samples[name] ?? []).map((value) => `?${name}=${encodeURIComponent(value)}`),
    );
  return ['', ...queries];
}

/** The headers and the body as one text, with what is packed or encoded laid open. */
async function contentOf({ headers, body, text, bytes }) {
  const isZipped = text.startsWith('PK');
  // The date is the machine's, and the size of a zip depends on the random ids in it.
  const lines = [...headers].filter(([name]) => name !== 'date' && !(isZipped && name === 'content-length'));
  let opened = isZipped ? JSON.stringify(await readXlsxFile(bytes)) : text;
  if (body?.nextCursor)
    opened = opened.replace(body.nextCursor, () => Buffer.from(body.nextCursor, 'base64url').toString());
  if (body?.token) opened = opened.replaceAll(body.token, 'a new token');
  opened = opened.replace(/(?<=\/app\/join#)[\w-]{43}/g, 'a new token');
  return [...lines.map((line) => line.join(': ')), opened].join('\n');
}

async function probe({ people }, caller, route, path, body?) {
  const request = body instanceof URLSearchParams ? [`${path}?${body}`] : [path, body];
  const answer = await people[caller].call(route.split(' ')[0], ...request);
  return { caller, route, path, status: answer.status, content: await contentOf(answer) };
}

export async function readEverything(scene, callers) {
  const answers = [];
  for (const [route, operation] of Object.entries(await operationsOf(scene))) {
    if (!route.startsWith('GET')) continue;
    for (const path of pathsFor(route.split(' ')[1], scene.ids))
      for (const query of queriesFor(operation, scene.ids))
        for (const caller of callers) answers.push(await probe(scene, caller, route, path + query));
  }
  return answers;
}

/** Sends every write, and then an empty body to each that takes one. The callers are left signed in. */
export async function writeEverything(scene, callers) {
  const { world, people, ids } = scene;
  const operations = await operationsOf(scene);
  const answers = [];
  for (const [route, bodiesFor] of Object.entries(writes)) {
    if (route === 'POST /notifications/read') await mailUnread(world);
    for (const path of pathsFor(route.split(' ')[1], ids)) {
      for (const caller of callers) {
        for (const body of [...bodiesFor(scene), ...(operations[route].requestBody ? [{}] : [])]) {
          // Lists break a tie in time by id, which is random.
          world.advance(1);
          answers.push(await probe(scene, caller, route, path, body));
          await outboxEmptied(world);
        }
      }
    }
  }
  for (const account of callers.map((name) => people[name]).filter(({ user }) => user))
    Object.assign(account, await world.stranger.post('/auth/login', { email: account.user.email, password: PASSWORD }));
  return answers;
}
