import type { TextInput, TextInputProps } from 'react-native';

export interface CellKeys {
  onMove: (rows: 1 | -1) => void;
  onPaste: (text: string) => void;
}

export const cellProps: TextInputProps = {
  selectTextOnFocus: true,
  // On iOS, this puts a Next button over the number pad, which has no such key.
  returnKeyType: 'next',
  submitBehavior: 'submit',
};

/** Gives a function that stops listening. A phone has no arrow keys, and does not tell a paste from typing. */
export const listenToCell: (cell: TextInput, keys: CellKeys) => () => void = () => () => undefined;
