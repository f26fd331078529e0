import { itemInput, type ListChoices } from '@tender/models';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';

import { workbook } from './support/workbooks';
import { readItemList } from '../src/documents/itemLists/readList';

const outcome = (file, choices: ListChoices = {}) => readItemList({ file: Buffer.from(file), choices });
const read = async (file, choices?) => (await outcome(file, choices)).reading;
const pasted = (...rows) => rows.map((row) => row.replaceAll('|', '\t')).join('\r\n');
const brief = ({ items }) =>
  items.map(({ code, description, quantity, unit, section }) => [code, description, quantity, unit, section].join('|'));
const rowsOf = (remarks) => remarks.map(({ row }) => row);
const quantities = ({ items }) => items.map(({ quantity }) => quantity);

describe('columns', () => {
  test.each([
    'Part No.|Item description|Order qty|UoM|Unit price',
    'Art.-Nr.|Bezeichnung|Menge|Einheit|EP (€)',
    'Réf.|Désignation|Qté|Unité|Prix unitaire HT',
    'Código|Descripción|Cant.|Ud.|Precio unitario',
    'Codice|Descrizione|Q.tà|U.M.|Prezzo unitario',
    'Cód.|Descrição|Qtde|Unid.|Valor unitário',
    'Artikelnummer|Omschrijving|Aantal|Eenheid|Prijs per stuk',
  ])('are known by the headings %s', async (header) => {
    const reading = await read(pasted('Our order', '', header, '007|Bolt M8|12|pcs|3', 'A-2|Cable|2.5|m|4'));
    expect(brief(reading)).toEqual(['007|Bolt M8|12|pcs|', 'A-2|Cable|2.5|m|']);
    expect(reading).toMatchObject({ headerRow: 3, problems: [], leftOut: [{ row: 1, text: 'Our order' }] });
  });

  test.each([
    [
      ['Bolt|12', 'Cable|3'],
      ['|Bolt|12||', '|Cable|3||'],
    ],
    [
      ['12|Bolt', '3|Cable'],
      ['|Bolt|12||', '|Cable|3||'],
    ],
    [['Bolt|1'], ['|Bolt|1||']],
    [
      ['Bolt|M8|4', 'Nut|M10|6'],
      ['|Bolt – M8|4||', '|Nut – M10|6||'],
    ],
    [
      ['Bolt,4', 'Nut,6'],
      ['|Bolt|4||', '|Nut|6||'],
    ],
    [
      ['1|Bolt|12|pcs', '2|Cable|3|m'],
      ['1|Bolt|12|pcs|', '2|Cable|3|m|'],
    ],
    [
      ['B-1|Bolt, M8|12 pcs', 'C-9|Cable, red|70m'],
      ['B-1|Bolt, M8|12|pcs|', 'C-9|Cable, red|70|m|'],
    ],
    [
      ['40211|Bolt|2x', '40388|Cable|3x'],
      ['40211|Bolt|2||', '40388|Cable|3||'],
    ],
  ])('are told by their values in %j, which has no header', async (rows, expected) => {
    const reading = await read(pasted(...rows));
    expect(brief(reading)).toEqual(expected);
    expect(reading).toMatchObject({ headerRow: null, problems: [] });
  });

  test('of one pasted column are descriptions, commas and all', async () => {
    expect(brief(await read('Bolt, M8\nNut\nCable, red\nWasher'))).toEqual([
      '|Bolt, M8|||',
      '|Nut|||',
      '|Cable, red|||',
      '|Washer|||',
    ]);
  });

  test('that had to be guessed are named', async () => {
    const unknown = await read(pasted('Tuote|Kpl', 'Pultti|12', 'Kaapeli|3'));
    expect(quantities(unknown)).toEqual([12, 3]);
    expect(unknown.problems).toEqual([{ row: 1, message: expect.stringContaining('taken as the header') }]);
    const twoNumbers = await read(pasted('Bolt|12|0.5', 'Cable|3|4'));
    expect(twoNumbers.problems).toEqual([{ row: 1, message: expect.stringContaining('column B') }]);
  });

  test('that describe are joined, and a price is never the quantity', async () => {
    const reading = await read(pasted('Size|Item|Product|Price', '42|B-1|Boots|30', 'M|G-2|Mittens|4'));
    expect(brief(reading)).toEqual(['B-1|Boots – 42|||', 'G-2|Mittens – M|||']);
  });

  test('of quantities give what is to be ordered, or are named', async () => {
    expect(quantities(await read(pasted('Item|Qty in stock|Qty to order', 'Pens|4|10')))).toEqual([10]);
    expect(rowsOf((await read(pasted('Item|Qty hall|Qty yard', 'Pens|4|10'))).problems)).toEqual([1]);
    expect(quantities(await read('10 x Bolt M8\n2 x 4 timber'))).toEqual([10, null]);
  });

  test('can be chosen', async () => {
    const file = pasted('Item|Qty|Spare|Room', 'Bolt|12|2|Hall', 'Nut|5|1|');
    const reading = await read(file, { columns: { A: 'description', C: 'quantity', D: 'section' } });
    expect(brief(reading)).toEqual(['|Bolt|2||Hall', '|Nut|1||Hall']);
    expect(reading.columns[1]).toEqual({ letter: 'B', heading: 'Qty', sample: ['12', '5'], part: null });
  });
});

describe('quantities', () => {
  const list = (...values) => pasted('Item|Qty', ...values.map((value) => `Part|${value}`));

  test.each([
    [
      ['6,000', '2,5'],
      [6, 2.5],
    ],
    [
      ['6,000', '0,250'],
      [6, 0.25],
    ],
    [
      ['6,000', '1,200.5'],
      [6000, 1200.5],
    ],
    [
      ['6.000', '1.000.000'],
      [6000, 1_000_000],
    ],
    [
      ['1 200', "1'200.5", '1360.000000000001', '1.2E+03'],
      [1200, 1200.5, 1360, 1200],
    ],
  ])('%j settle each other', async (values, expected) => {
    const reading = await read(list(...values));
    expect(quantities(reading)).toEqual(expected);
    expect(reading).toMatchObject({ problems: [], question: null });
  });

  test('are settled by the prices beside them, in a file with semicolons and bare inch marks', async () => {
    const file =
      '\ufeff;Artikelnummer;Menge;Beschreibung 1;Beschreibung 2;Listenpreis;\nART;R1;6,000;Rohr 1/2" AG;Stahl;16,6 €;\nART;R2;1,000;Muffe 3/4";;7 €;';
    expect(brief(await read(file))).toEqual(['R1|Rohr 1/2" AG – Stahl|6||', 'R2|Muffe 3/4"|1||']);
  });

  test('that nothing settles are asked about once, and not read until then', async () => {
    const file = list('6,000', '4', '1,500');
    const reading = await read(file);
    expect(quantities(reading)).toEqual([null, 4, null]);
    expect(rowsOf(reading.problems)).toEqual([2, 4]);
    expect(reading.question.answers).toEqual([
      { label: '6', decimalMark: ',' },
      { label: '6000', decimalMark: '.' },
    ]);
    expect(quantities(await read(file, { decimalMark: ',' }))).toEqual([6, 4, 1.5]);
    expect(quantities(await read(file, { decimalMark: '.' }))).toEqual([6000, 4, 1500]);
  });

  test('that are blank, zero, negative, words or too fine are each named', async () => {
    const reading = await read(list('5', '', '0', '-2', 'TBC', '2-3', '1.23456'));
    expect(quantities(reading)).toEqual([5, null, 0, null, null, null, 1.2346]);
    expect(rowsOf(reading.problems)).toEqual([3, 4, 5, 6, 7, 8]);
  });
});

describe('rows', () => {
  test('of a bill on the second sheet give items and sections, and no header, subtotal or note', async () => {
    const file = await workbook(
      {
        Cover: [
          ['Project', 'Bridge'],
          ['Bill no.', 1],
        ],
        Bill: [
          ['Bill of quantities'],
          ['S.N.', 'Work Description', 'Unit', 'As tendered', null, 'As built'],
          [null, null, null, 'Quantity', 'Rate', 'Quantity'],
          [1, 2, 3, 4, 5, 6],
          [1, 'Earthwork'],
          [1.1, 'Excavation', 'Cum', 1360.000000000001, 80, { error: '#REF!' }],
          [null, 'Sub-Total 1', null, null, 108800],
          [2, 'Survey'],
          [2.1, 'Total station', 'day', 402.9093],
          [2.2, 'Pegs', 'nos', { error: '#REF!' }],
          [null, null, 'Grand total', null, 108800],
          [null, 'Note: rates include transport'],
        ],
        Old: [['Item', 'Qty'], ...Array(9).fill(['Stale', 1])],
      },
      ([, bill, old]) => {
        for (const range of ['A2:A3', 'B2:B3', 'C2:C3', 'D2:E2']) bill.mergeCells(range);
        old.state = 'hidden';
      },
    );
    const reading = await read(file);
    expect(brief(reading)).toEqual([
      '1.1|Excavation|1360|Cum|Earthwork',
      '2.1|Total station|402.9093|day|Survey',
      '2.2|Pegs||nos|Survey',
    ]);
    expect(reading).toMatchObject({ sheets: ['Cover', 'Bill'], sheet: 'Bill', headerRow: 2, problems: [{ row: 10 }] });
    expect(rowsOf(reading.leftOut)).toEqual([1, 4, 7, 11, 12]);
  });

  test('with no quantities at all are told apart by their units, under nested headings', async () => {
    const reading = await read(
      pasted(
        '|Code|Désignation|Unité|Quantité',
        '|3|OUVRAGES',
        '|3.1|RESEAUX',
        '|3.1.1|Canalisation',
        '||- DN100|ml',
        '|3.1.2|Regard|U',
        '||Sous-total 3.1',
        '|3.2|VOIRIE',
        '|3.2.1|Câble',
        '|3.2.2|Bordure|ml',
      ),
    );
    expect(brief(reading)).toEqual([
      '|- DN100||ml|RESEAUX › Canalisation',
      '3.1.2|Regard||U|RESEAUX',
      '3.2.2|Bordure||ml|VOIRIE',
    ]);
    expect(rowsOf(reading.problems)).toEqual([5, 6, 9, 10]);
  });

  test('may have a heading in the quantity column, and a total', async () => {
    const reading = await read(
      pasted('Anzahl|Bauteil|Wert|Preis', '1|Trafo|230V|120', 'Elektronik', '2|LED|rot|1', '3|Gesamt||121'),
    );
    expect(brief(reading)).toEqual(['|Trafo – 230V|1||', '|LED – rot|2||Elektronik']);
  });

  test('that carry on a description are joined to it, and a heading between items is not', async () => {
    const reading = await read(
      pasted(
        'Pos.|Menge|ME|Kurztext',
        '01.10|2|m3|Aushub',
        '|||Boden Klasse 3',
        '01.20|5|m2|Planum',
        '|||verdichten',
        '',
        '|||Mauern',
        '02.10|1|m|Sockel',
      ),
    );
    expect(brief(reading)).toEqual([
      '01.10|Aushub\nBoden Klasse 3|2|m3|',
      '01.20|Planum\nverdichten|5|m2|',
      '02.10|Sockel|1|m|Mauern',
    ]);
  });

  test('that start with "Total" and have a quantity are totals only if they add up', async () => {
    expect(
      quantities(await read(pasted('Item|Qty', 'Bolt|4', 'Nut|2', 'Total fasteners|6', 'Total station|1'))),
    ).toEqual([4, 2, 1]);
  });

  test('may repeat the header under each heading', async () => {
    const reading = await read(pasted('Chips', 'Part|Qty', 'Timer|4', '', 'Diodes', 'Part|Qty', 'Zener|8'));
    expect(brief(reading)).toEqual(['|Timer|4||Chips', '|Zener|8||Diodes']);
  });

  test('that list sizes take the long wording above them', async () => {
    const wording = 'Supply and lay pipe, '.repeat(8).trim();
    const reading = await read(
      pasted('No.|Description|Unit|Qty', `1|${wording}`, 'a|20 mm|m|5', 'b|25 mm|m|6', '2|Valve|nos|1'),
    );
    expect(reading.items.map(({ description }) => description)).toEqual([
      `${wording}\n20 mm`,
      `${wording}\n25 mm`,
      'Valve',
    ]);
  });

  test('keep what formats show: zeros, bold headings and merged texts; hidden rows and other lists are named', async () => {
    const rows = [
      ['Code', 'Item', 'Qty', 'Unit'],
      [null, 'Fixings'],
      [123, 'Bolt', 1, 'box'],
      [1.1, 'Nut', 2],
      [1200, 'Pin', 3, 'kg'],
    ];
    const file = await workbook(
      {
        Hall: rows,
        Yard: [
          ['Item', 'Qty'],
          ['Gate', 1],
        ],
      },
      ([hall]) => {
        hall.getCell('B2').font = { bold: true };
        ['00000', '0.00', '00\\-000'].forEach((format, index) => (hall.getCell(3 + index, 1).numFmt = format));
        hall.mergeCells('D3:D4');
        hall.getRow(5).hidden = true;
      },
    );
    const reading = await read(file);
    expect(brief(reading)).toEqual(['00123|Bolt|1|box|Fixings', '1.10|Nut|2|box|Fixings', '01-200|Pin|3|kg|Fixings']);
    expect(reading.problems).toEqual([
      { row: 1, message: expect.stringContaining('Yard') },
      { row: 5, message: expect.stringContaining('hidden') },
    ]);
    expect(brief(await read(file, { sheet: 'Yard' }))).toEqual(['|Gate|1||']);
  });

  test('that are empty do not count towards the limit when they follow the list', async () => {
    expect(brief(await read(`Qty;Item\n2;"Bolt\nM8"\n${';\n'.repeat(20_000)}`))).toEqual(['|Bolt\nM8|2||']);
  });

  test('pushed along by an unquoted comma are named', async () => {
    expect(rowsOf((await read('Item,Qty,Unit\nBolt,2,pcs\nSand,1,5,t')).problems)).toEqual([3]);
  });

  test('whatever they hold, give only items that can be saved or are named, and no quantity goes missing', async () => {
    const cell = fc.constantFrom(
      '',
      '',
      'Bolt',
      'WALLS',
      'Total',
      '1',
      '2.1',
      '6,000',
      '0',
      '-4',
      'm',
      '3 kg',
      'x'.repeat(130),
    );
    const rows = fc.array(fc.array(cell, { minLength: 4, maxLength: 4 }), { minLength: 1, maxLength: 12 });
    await fc.assert(
      fc.asyncProperty(rows, async (cells) => {
        const { items, problems, leftOut } = await read(
          pasted('No.|Description|Qty|Unit', ...cells.map((row) => row.join('|'))),
        );
        const unfit = items.filter((item) => !itemInput.safeParse(item).success);
        expect(rowsOf(problems)).toEqual(expect.arrayContaining(rowsOf(unfit)));
        const counted = cells.flatMap(([, , quantity], index) => (/^\d/.test(quantity) ? [index + 2] : []));
        expect(rowsOf([...items, ...leftOut])).toEqual(expect.arrayContaining(counted));
      }),
      { seed: 14, numRuns: 300 },
    );
  });
});

test.each([
  ['utf-8', 'Fliese 5 m²'],
  ['utf-16', 'Dübel Ø8 – 5 €'],
  ['windows-1252', 'Dübel Ø8 – 5 €'],
  ['windows-1252', 'Fliese 5 m²'],
  ['windows-1252', 'Câble à gaine, crème'],
  ['windows-1252', 'Tubería de baño'],
  ['windows-1252', 'Conexão de aço'],
  ['windows-1251', 'Болт оцинкованный с гайкой и шайбой для крепления на стене'],
])('a short file in %s keeps "%s"', async (encoding, description) => {
  expect(brief(await read(iconv.encode(`Item;Qty\n${description};2`, encoding)))).toEqual([`|${description}|2||`]);
});
