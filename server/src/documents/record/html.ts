import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { isolated } from '@tender/models';
import escapeHtml from 'escape-html';

import type { Cell, Decimals, RecordDocument, Section } from './document';

const STYLE = `
  @page { size: landscape; margin: 14mm }
  body { font: 11px/1.4 system-ui, sans-serif; color: #11181c; max-width: 1100px; margin: 0 auto; padding: 12px }
  h1 { font-size: 20px; margin: 0; overflow-wrap: anywhere }
  h2 { font-size: 14px; color: #065d7a; margin: 20px 0 6px; break-after: avoid }
  p { margin: 0; color: #4a5257 }
  p + table { margin-top: 6px }
  table { border-collapse: collapse; width: 100% }
  tr { break-inside: avoid }
  th, td { border-bottom: 1px solid #e1e3e5; padding: 5px 6px; text-align: left; vertical-align: top }
  td { white-space: pre-wrap; overflow-wrap: anywhere; max-width: 42em; unicode-bidi: plaintext }
  .text { min-width: 6em }
  thead th { background: #f5f5f5; overflow-wrap: anywhere; min-width: 2.5em }
  tbody th { width: 200px }
  thead + tbody .number, .figures { text-align: right }
  .strong { font-weight: bold }
  .time { min-width: 7.5em }
  .number { white-space: nowrap; font-variant-numeric: tabular-nums }`;

const numberFormats = new Map<string, Intl.NumberFormat>();

function writeNumber(value: number, decimals: Decimals): string {
  const [minimumFractionDigits, maximumFractionDigits] = decimals;
  const format =
    numberFormats.get(decimals.join()) ?? new Intl.NumberFormat('en', { minimumFractionDigits, maximumFractionDigits });
  numberFormats.set(decimals.join(), format);
  return format.format(value);
}

const isNumber = (cell: Cell | undefined): boolean => typeof cell === 'object' && 'number' in cell;

/** A heading stands on the same side as the figures under it, or they would seem to belong to the next column. */
function headerHtml(header: string[], firstRows: Cell[][]): string {
  const headings = header.map((heading, index) => {
    const look = firstRows.some((row) => isNumber(row[index])) ? ' class="figures"' : '';
    return `<th${look}>${escapeHtml(heading)}</th>`;
  });
  return `<thead><tr>${headings.join('')}</tr></thead>`;
}

/** A page with no script and nothing to fetch, laid out for printing. */
export async function recordAsHtml({ kind, reference, title, sections, writeTime }: RecordDocument): Promise<Buffer> {
  const cellHtml = (cell: Cell): string => {
    if (typeof cell === 'string') return `<td class="text">${escapeHtml(cell)}</td>`;
    return 'time' in cell
      ? `<td class="time">${writeTime(cell.time)}</td>`
      : `<td class="number${cell.strong ? ' strong' : ''}">${writeNumber(cell.number, cell.decimals)}</td>`;
  };
  const headingHtml = (cell: Cell): string =>
    typeof cell === 'string' ? `<th>${escapeHtml(cell)}</th>` : cellHtml(cell);

  async function* tableHtml({ header, slices }: Section): AsyncIterable<string> {
    const rowHtml = (row: Cell[]): string =>
      `<tr>${row.map((cell, index) => (!header && index === 0 ? headingHtml : cellHtml)(cell)).join('')}</tr>\n`;
    let isEmpty = true;
    for await (const rows of slices) {
      if (rows.length === 0) continue;
      if (isEmpty) yield `<table>${header ? headerHtml(header, rows) : ''}<tbody>`;
      yield rows.map(rowHtml).join('');
      isEmpty = false;
    }
    yield isEmpty ? '<p>None.</p>' : '</tbody></table>';
  }

  async function* pageHtml(): AsyncIterable<string> {
    const heading = escapeHtml(`${reference} ${isolated(title)}`);
    yield `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${heading}</title><style>${STYLE}</style></head>
<body>
<p>${kind}</p>
<h1>${heading}</h1>`;
    for (const section of sections) {
      yield `\n<h2>${section.title}</h2>\n`;
      if (section.caption) yield `<p>${escapeHtml(section.caption)}</p>`;
      yield* tableHtml(section);
    }
    yield '\n</body>\n</html>';
  }
  // As bytes, what has been written lies outside the thread's heap.
  return buffer(Readable.from(pageHtml(), { objectMode: false }));
}
