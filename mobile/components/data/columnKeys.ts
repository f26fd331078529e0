const CELLS = '[role="cell"], [role="rowheader"]';
const CONTROLS = 'button, a[href], [tabindex="0"]';

const cellsOf = (row: Element): Element[] => Array.from(row.querySelectorAll(CELLS));

/** For a table in a browser: the up and down arrows move the focus along a column, past cells with nothing to press. */
export function moveAlongColumn(event: KeyboardEvent): void {
  if (event.key !== 'ArrowDown' && event.key !== 'ArrowUp') return;
  const hasFocus = (part: Element): boolean => part.contains(document.activeElement);
  const rows = Array.from((event.currentTarget as Element).querySelectorAll('[role="row"]'));
  if (event.key === 'ArrowUp') rows.reverse();
  const [row, ...further] = rows.slice(rows.findIndex(hasFocus));
  if (!row) return;

  const column = cellsOf(row).findIndex(hasFocus);
  const next = further.map((other) => cellsOf(other)[column]?.querySelector<HTMLElement>(CONTROLS)).find(Boolean);
  if (!next) return;
  event.preventDefault();
  next.focus({ preventScroll: true });
  // In the middle, the pinned headings cannot cover it.
  next.scrollIntoView({ block: 'center' });
}
