import type { TextInput, TextInputProps } from 'react-native';

import type { CellKeys } from './cellKeys';

export const cellProps: TextInputProps = { enterKeyHint: 'next', autoComplete: 'off' };

/** Has a box answer keys like a spreadsheet's cell. Left alone, it would join the lines of a paste into one. */
export function listenToCell(cell: TextInput, { onMove, onPaste }: CellKeys): () => void {
  const input = cell as unknown as HTMLInputElement;
  const listening = new AbortController();
  const { signal } = listening;

  function move(event: KeyboardEvent): void {
    if (event.isComposing || !['Enter', 'ArrowDown', 'ArrowUp'].includes(event.key)) return;
    event.preventDefault();
    onMove(event.key === 'ArrowUp' || (event.key === 'Enter' && event.shiftKey) ? -1 : 1);
  }

  function paste(event: ClipboardEvent): void {
    const text = event.clipboardData?.getData('text/plain');
    if (!text) return;
    event.preventDefault();
    onPaste(text);
  }

  // `selectTextOnFocus` selects a moment later, when a quick typist's first digit may already be there.
  input.addEventListener('focus', () => input.select(), { signal });
  input.addEventListener('keydown', move, { signal });
  input.addEventListener('paste', paste, { signal });
  return () => listening.abort();
}
