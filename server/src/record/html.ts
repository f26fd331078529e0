import escapeHtml from 'escape-html';

import type { Cell, Decimals, RecordDocument, Section } from './document';

const STYLE = `
  @page { size: landscape; margin: 14mm }
  body { font: 12px/1.4 system-ui, sans-serif; color: #11181c; max-width: 1100px; margin: 0 auto; padding: 12px }
  h1 { font-size: 20px; margin: 0; overflow-wrap: anywhere }
  h2 { font-size: 14px; color: #065d7a; margin: 20px 0 6px; break-after: avoid }
  p { margin: 0; color: #4a5257 }
  table { border-collapse: collapse; width: 100% }
  tr { break-inside: avoid }
  th, td { border-bottom: 1px solid #e1e3e5; padding: 5px 8px; text-align: left; vertical-align: top }
  td { white-space: pre-wrap; overflow-wrap: break-word; max-width: 42em }
  thead th { background: #f5f5f5 }
  tbody th { width: 200px }
  thead + tbody .number { text-align: right }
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

/** A page with no script and nothing to fetch, laid out for printing. */
export function recordAsHtml({ title, sections, writeTime }: RecordDocument): string {
  const cellHtml = (cell: Cell): string => {
    if (typeof cell === 'string') return `<td>${escapeHtml(cell)}</td>`;
    return 'time' in cell
      ? `<td class="time">${writeTime(cell.time)}</td>`
      : `<td class="number">${writeNumber(cell.number, cell.decimals)}</td>`;
  };
  const headingHtml = (cell: Cell): string =>
    typeof cell === 'string' ? `<th>${escapeHtml(cell)}</th>` : cellHtml(cell);
  const tableHtml = ({ header, rows }: Section): string => {
    if (rows.length === 0) return '<p>None.</p>';
    const head = header ? `<thead><tr>${header.map(headingHtml).join('')}</tr></thead>` : '';
    const body = rows.map(
      (row) => `<tr>${row.map((cell, index) => (!header && index === 0 ? headingHtml : cellHtml)(cell)).join('')}</tr>`,
    );
    return `<table>${head}<tbody>${body.join('\n')}</tbody></table>`;
  };

  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${escapeHtml(title)}</title><style>${STYLE}</style></head>
<body>
<p>Tender record</p>
<h1>${escapeHtml(title)}</h1>
${sections.map((section) => `<h2>${section.title}</h2>\n${tableHtml(section)}`).join('\n')}
</body>
</html>`;
}
