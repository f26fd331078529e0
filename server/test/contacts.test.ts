import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { refusal, sharedWorld } from './support/world';

const world = sharedWorld();
const save = async (buyer, ...contacts) => (await buyer.post('/contacts', { contacts })).items;
const numbered = (count, from = 0) =>
  Array.from({ length: count }, (_, index) => ({
    name: `Mill ${from + index}`,
    email: `m${from + index}@mill.example`,
  }));

describe('the address book', () => {
  test('updates a known address however it is written, and keeps its note', async () => {
    const buyer = await world.buyer();
    const [first] = await save(buyer, { name: 'Mill', email: 'sales@müller.example', note: 'Ask for the yard' });
    const again = await save(
      buyer,
      { name: 'Old name', email: ' Sales@MÜLLER.example' },
      { name: 'The Mill', email: 'mailto:sales@xn--mller-kva.example' },
    );
    expect(again).toEqual([{ ...first, name: 'The Mill' }]);
    expect(await buyer.all('/contacts')).toEqual(again);
  });

  test('is sorted by name, and searched by name, address and note', async () => {
    const buyer = await world.buyer();
    await save(
      buyer,
      { name: 'Zinc Works', email: 'a@zinc.example', note: '5% off' },
      { name: 'Ökostahl', email: 'b@steel.example' },
      { name: 'alder', email: 'c@wood.example' },
    );
    const names = async (q) => (await buyer.all(`/contacts?q=${encodeURIComponent(q)}`, 1)).map(({ name }) => name);
    expect(await names('')).toEqual(['alder', 'Ökostahl', 'Zinc Works']);
    expect([await names('oko'), await names('c@wood'), await names('%')]).toEqual([
      ['Ökostahl'],
      ['alder'],
      ['Zinc Works'],
    ]);
  });

  test("is its buyer's alone", async () => {
    const [buyer, other, supplier] = [await world.buyer(), await world.buyer(), await world.supplier()];
    const [{ id }] = await save(buyer, ...numbered(1));
    const tender = await world.publish(other);
    expect(await other.all('/contacts')).toEqual([]);
    expect(await other.call('PATCH', `/contacts/${id}`, { name: 'Mine' })).toMatchObject(refusal(404));
    expect(await other.call('DELETE', `/contacts/${id}`)).toMatchObject(refusal(404));
    expect(await other.call('POST', `/tenders/${tender.id}/invite-contacts`, { contactIds: [id] })).toMatchObject(
      refusal(404),
    );
    expect(await supplier.call('GET', '/contacts')).toMatchObject(refusal(403));
  });

  test("edits and deletes a contact, but gives none another's address", async () => {
    const buyer = await world.buyer();
    const [one, two] = await save(buyer, ...numbered(2));
    expect(await buyer.call('PATCH', `/contacts/${one.id}`, { email: two.email })).toMatchObject(
      refusal(409, 'email_taken'),
    );
    await buyer.delete(`/contacts/${two.id}`);
    await buyer.patch(`/contacts/${one.id}`, { email: two.email, note: 'Moved' });
    expect(await buyer.all('/contacts?q=moved')).toEqual([{ ...one, email: two.email, note: 'Moved' }]);
  });

  test('takes 500 a call and 5,000 in all', async () => {
    const buyer = await world.buyer();
    await expect(save(buyer, ...numbered(501))).rejects.toThrow('At most 500');
    for (let from = 0; from < 5000; from += 500) await save(buyer, ...numbered(500, from));
    await expect(save(buyer, ...numbered(2, 4999))).rejects.toThrow('at most 5000');
    expect(await save(buyer, ...numbered(1))).toHaveLength(1);
  });
});

describe('a paste', () => {
  const read = (buyer, text) => buyer.post('/contacts/read', { text });
  const briefly = ({ contacts }) =>
    contacts.map(({ name, email, note }) => [name, email, note].filter(Boolean).join('|'));
  const MILL_AND_YARD = ['Mill, Sales|sales@mill.example', 'yard@steel.example|yard@steel.example'];

  test.each([
    ['a To line', '"Mill, Sales" <sales@mill.example>; yard@steel.example', MILL_AND_YARD],
    ['a wrapped header', 'To: “Mill, Sales” <Sales@Mill.example>,\r\n\tyard@steel.example', MILL_AND_YARD],
    ['unquoted names', 'Mill, Sales <mailto:sales@mill.example>; <yard@steel.example>;', MILL_AND_YARD],
    ['CSV rows', 'Name,E-mail\n"Mill, Sales",sales@mill.example\n\n,yard@steel.example', MILL_AND_YARD],
    [
      'a CSV cell of two lines',
      'Tube,a@tube.example,"<b>Hull</b>\nGate 2"',
      ['Tube|a@tube.example|<b>Hull</b> Gate 2'],
    ],
    ['the address first', 'sales@mill.example;Mill, Sales\nyard＠steel.example;', MILL_AND_YARD],
    ['repeats', 'sales@mill.example yard@steel.example\n"Mill, Sales" <sales@mill.example>', MILL_AND_YARD],
    ['a name and its address', 'Tube & Bar Ltd. a@tube.example', ['Tube & Bar Ltd.|a@tube.example']],
    ['a name with brackets', 'Tube (UK) Ltd <a@tube.example>', ['Tube (UK) Ltd|a@tube.example']],
    [
      'a name and a colon',
      'Tube Ltd: a@tube.example\nBar Ltd - b@bar.example',
      ['Tube Ltd|a@tube.example', 'Bar Ltd|b@bar.example'],
    ],
    ['an address in brackets', 'Tube Ltd (a@tube.example)', ['Tube Ltd|a@tube.example']],
    [
      'spreadsheet rows',
      'No.\tDesk\tCompany\tEmail address\n1\t"Sales\nYork"\t東京鋼材\ta@k.example; b@k.example\n2\t\t6" Pipes\tc@p.example\n',
      ['東京鋼材|a@k.example|1 · Sales York', '東京鋼材|b@k.example|1 · Sales York', '6" Pipes|c@p.example|2'],
    ],
    [
      "a vendor list's headings",
      'Vendor No., Vendor, Primary Contact Email\nV100, Acme Steel, a@acme.example',
      ['Acme Steel|a@acme.example|V100'],
    ],
    [
      'headings run together, where a remark is no name',
      'VendorID;Remarks;VendorName;contact_email\nAB;Slow;Acme;a@acme.example\nCD;Last resort;;b@bar.example',
      ['Acme|a@acme.example|AB · Slow', 'b@bar.example|b@bar.example|CD · Last resort'],
    ],
    ['a name in two parts', 'First Name, Last Name, Email\nAnn, Lee, a@acme.example', ['Ann Lee|a@acme.example']],
    ['German headings', 'Name;Vorname;E-Mail-Adresse\nLee;Ann;a@acme.example', ['Ann Lee|a@acme.example']],
    [
      'people with and without a company',
      'First Name,Last Name,Company,Email\nAnn,Lee,Acme,a@acme.example\nBo,Ek,,b@bar.example',
      ['Acme|a@acme.example|Ann · Lee', 'Bo Ek|b@bar.example'],
    ],
    ['a code without headings', 'SUP-0042\t3M\ta@mmm.example', ['3M|a@mmm.example|SUP-0042']],
    [
      'either of two addresses',
      'Acme\ta@acme.example or b@acme.example',
      ['Acme|a@acme.example', 'Acme|b@acme.example'],
    ],
  ])('of %s is understood', async (_name, text, expected) => {
    const reading = await read(await world.buyer(), text);
    expect([briefly(reading), reading.skipped]).toEqual([expected, []]);
  });

  test.each([
    ['john smith@acme.example', 'john smith@acme.example'],
    ['Acme\tJohn Smith@acme.example', 'Acme John Smith@acme.example'],
    ['Email\nJohn Paul Smith@acme.example', 'John Paul Smith@acme.example'],
    ['Acme\tjohn,smith@acme.example', 'Acme john,smith@acme.example'],
    ['Acme Ltd: john. smith@acme.example', 'Acme Ltd: john. smith@acme.example'],
    ['Acme <john smith@acme.example>', '<john smith@acme.example>'],
    ['sales@acme.co .uk', 'sales@acme.co .uk'],
  ])('names %j as unclear, and invites no part of it', async (pasted, text) => {
    const { contacts, skipped } = await read(await world.buyer(), pasted);
    expect([contacts, skipped]).toEqual([[], [{ text, reason: expect.stringContaining('unclear') }]]);
  });

  test('takes the name from another column when asked, and says which name that would replace', async () => {
    const buyer = await world.buyer();
    await save(buyer, { name: 'Acme', email: 'a@acme.example' });
    const text = 'First Name,Last Name,Company,Email\nAnn,Lee,Acme,a@acme.example';
    const { contacts, nameChoices } = await read(buyer, text);
    expect(contacts[0]).not.toHaveProperty('knownAs');
    expect(nameChoices.map(({ label, chosen }) => [label, chosen])).toEqual([
      ['First Name + Last Name', false],
      ['First Name', false],
      ['Last Name', false],
      ['Company', true],
    ]);
    const changed = await buyer.post('/contacts/read', { text, nameColumns: nameChoices[0].columns });
    expect(changed.contacts).toMatchObject([{ name: 'Ann Lee', note: 'Acme', knownAs: 'Acme' }]);
    expect(changed.nameChoices.map(({ chosen }) => chosen)).toEqual([true, false, false, false]);
  });

  test('says what it skipped, keeps known names, and stores nothing', async () => {
    const buyer = await world.buyer();
    await save(buyer, { name: 'The Mill', email: 'sales@mill.example' });
    const reading = await read(buyer, 'sales@mill.example\nThe yard, 0113 496 0000\nyard@steel');
    expect(reading).toEqual({
      contacts: [{ name: 'The Mill', email: 'sales@mill.example', known: true }],
      skipped: [
        { text: 'The yard, 0113 496 0000', reason: 'It has no email address.' },
        { text: 'yard@steel', reason: 'This is not a whole email address.' },
      ],
    });
    await expect(
      read(
        buyer,
        numbered(501)
          .map(({ email }) => email)
          .join(),
      ),
    ).rejects.toThrow('At most 500');
    expect(await buyer.all('/contacts')).toHaveLength(1);
  });

  test('always reads as contacts that can be saved', async () => {
    const buyer = await world.buyer();
    const pieces = fc.constantFrom('a@b.example', 'Mill', '@', ...'<>",;:()\t\n \0\\', '\ud800', '😀');
    const isSavable = fc.asyncProperty(fc.array(pieces, { maxLength: 12 }), async (text) => {
      const { contacts } = await read(buyer, text.join(''));
      expect(await save(buyer, ...contacts)).toHaveLength(contacts.length);
    });
    await fc.assert(isSavable, { seed: 17, numRuns: 150 });
  });
});
