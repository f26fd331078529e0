import fc from 'fast-check';
import { expect, test } from 'vitest';

import { pdf } from './support/files';
import { refusal, sharedWorld } from './support/world';

const world = sharedWorld();
const cursorOf = (keys) => Buffer.from(JSON.stringify(keys)).toString('base64url');
const awkward = fc.constantFrom(
  ...[
    '',
    ' ',
    '\0',
    '\ud800',
    '%',
    '"',
    "'; drop table users; --",
    'x'.repeat(6000),
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
  ],
  ...[cursorOf([2 ** 53 - 1, 'a']), cursorOf([-5, '\0']), cursorOf(['a', 'b']), cursorOf([1.5]), cursorOf({})],
  ...[0, -1, 1.5, 2 ** 31, 2 ** 53, 1e308, 5e-324, null, true, [], [[]], [null], ['\0'], {}],
);
const anyValue = fc.oneof(awkward, awkward, fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: 'binary' }));
const inUrl = (value) =>
  encodeURIComponent(
    String(JSON.stringify(value)).replace(/^"|"$/g, '').replaceAll('\\u0000', '\0').slice(0, 3000).toWellFormed(),
  );

async function scene() {
  const [buyer, supplier] = [await world.buyer(), await world.supplier()];
  const review = await world.reviewed(buyer, supplier, { stars: 3 });
  const [completed, opened] = [await world.completed(buyer, supplier), await world.opened(buyer, [{}])];
  const [draft, tender] = [await world.draft(buyer), await world.publish(buyer)];
  const bid = await world.bid(supplier, tender);
  const ids = {
    tenders: [draft.id, tender.id, completed.id, opened.tender.id],
    bids: [bid.id],
    suppliers: [supplier.id],
    reviews: [review.id],
    invitations: [(await world.invite(buyer, tender, supplier)).items[0].id],
    questions: [(await supplier.post(`/tenders/${tender.id}/questions`, { text: 'When?' })).id],
    attachments: [(await supplier.upload('bid', bid.id, 'a.pdf', pdf())).id],
    'invite-links': [(await buyer.post(`/tenders/${tender.id}/invite-links`, { label: 'A mill' })).id],
  };
  const valid = {
    ...world.terms(),
    price: 5,
    deliveryDays: 5,
    validityDays: 5,
    stars: 5,
    text: 'Text',
    label: 'Label',
    bidId: opened.bids[0].id,
    supplierIds: [supplier.id],
  };
  return { buyer, supplier, ids, valid };
}

test('no route answers malformed, oversized or wrongly typed input with a 5xx, or hangs', async () => {
  const { paths } = await world.stranger.get('/openapi.json');
  const operations = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => [path, method.toUpperCase(), operation]),
  );
  expect(operations.length).toBeGreaterThan(45);
  const forReads = await scene();

  for (const [path, method, { parameters = [], requestBody, description }] of operations) {
    const { buyer, supplier, ids, valid } = method === 'GET' ? forReads : await scene();
    // A well-formed cursor makes the poll wait, as it should.
    const queryNames = parameters.filter((each) => each.in === 'query').map(({ name }) => name);
    const fieldNames = Object.keys(Object.values(requestBody?.content ?? {})[0]?.schema.properties ?? {});
    const some = (names) =>
      names.length > 0 ? fc.dictionary(fc.constantFrom(...names), anyValue, { maxKeys: 2 }) : fc.constant({});
    const json = some(fieldNames).map((fields) => ['application/json', JSON.stringify({ ...valid, ...fields })]);
    const garbage = fc.tuple(
      fc.constantFrom(
        'application/json',
        'text/plain',
        'multipart/form-data',
        'multipart/form-data; boundary=b',
        'nonsense',
      ),
      fc.oneof(
        fc.string(),
        fc.json(),
        fc.constantFrom(
          '{"__proto__":{}}',
          '['.repeat(100_000),
          `"${'x'.repeat(270_000)}"`,
          '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut',
          '--b\r\n\r\n--b--',
        ),
      ),
    );
    const request = fc.record({
      caller: fc.constantFrom(
        ...(description.includes('buyers')
          ? [buyer]
          : description.includes('suppliers')
            ? [supplier]
            : [buyer, supplier]),
      ),
      id: fc.oneof(
        { weight: 3, arbitrary: fc.constantFrom(...(ids[path.split('/')[1]] ?? [''])) },
        { weight: 1, arbitrary: anyValue.map(inUrl) },
      ),
      query: some(queryNames).filter(({ after }) => !/^\d+$/.test(inUrl(after))),
      body: fc.oneof(json, garbage),
      key: fc.constantFrom('', 'k', 'k'.repeat(300)),
    });

    const property = fc.asyncProperty(request, async ({ caller, id, query, body: [type, body], key }) => {
      const search = Object.entries(query).map(([name, value]) => `${name}=${inUrl(value)}`);
      const response = await fetch(`${world.url}${path.replace('{id}', id)}?${search.join('&')}`, {
        method,
        headers: { authorization: `Bearer ${caller.token}`, 'content-type': type, 'idempotency-key': key },
        body: method === 'GET' ? undefined : body,
        signal: AbortSignal.timeout(30_000),
      });
      const text = await response.text();
      expect(response.status, `${method} ${path}: ${text} ${world.errors}`).toBeLessThan(500);
      if (!response.ok)
        expect(JSON.parse(text)).toMatchObject({ code: expect.any(String), message: expect.any(String) });
    });
    await fc.assert(property, { seed: 20270302, numRuns: 60 });
  }
}, 300_000);

test('each limit is named in its refusal', async () => {
  const buyer = await world.buyer();
  expect(await buyer.call('POST', '/tenders', { title: 'x'.repeat(262_144) })).toMatchObject({
    status: 413,
    body: { message: expect.stringContaining('262144') },
  });
  expect((await buyer.call('GET', '/tenders?limit=101')).body.message).toContain('100');
  expect((await buyer.call('POST', '/tenders', { deliveryPlace: 'x'.repeat(301) })).body.message).toContain('300');
  expect(await buyer.call('GET', '/tenders?cursor=nonsense')).toMatchObject(refusal(400));
});
