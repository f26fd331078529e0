import { describe, expect, test } from 'vitest';

import { cellsOfColumn, readColumn } from '../src';

const read = (cells, decimalMark?) => readColumn(cells, { places: 4, currency: 'EUR', decimalMark });

describe('a column copied from a spreadsheet', () => {
  test('keeps its blank cells in place, and gains none from the last line break', () => {
    expect(cellsOfColumn('\r\n1.50\r\n\r\n 3 \r\n\r\n')).toEqual(['', '1.50', '', '3', '']);
    expect(cellsOfColumn('7')).toEqual(['7']);
  });

  test('is refused if it is several columns', () => {
    expect(cellsOfColumn('Bolt\t1.50\nNut\t0.20\n')).toBeNull();
  });

  test('gives null for a cell that is no price', () => {
    expect(read(['2,50 €', '', 'n/a', '$3', '0,335'])).toEqual({ values: [2.5, null, null, null, 0.335] });
  });

  test.each([
    ['12,50', 1.5],
    ['0,125', 1.5],
    ['1.234,50', 1.5],
    ['1.234.567', 1.5],
    ['12.50', 1500],
    ['1,234,567', 1500],
  ])('takes 1,500 beside %s for %d', (other, meant) => {
    expect(read(['1,500', other]).values[0]).toBe(meant);
  });

  test.each([[[]], [['12', '2,250']], [['1.5', '1,5']], [['v1.2']]])('asks what 1,500 means beside %j', (others) => {
    const cells = ['1,500', ...others];
    expect(read(cells).question).toEqual({
      text: 'What does 1,500 mean in this column?',
      answers: [
        { label: '1500', decimalMark: '.' },
        { label: '1.5', decimalMark: ',' },
      ],
    });
    expect([read(cells, '.').values[0], read(cells, ',').values[0]]).toEqual([1500, 1.5]);
  });
});
