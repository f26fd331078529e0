/** The price sheet's headings, in order. A sheet that comes back is read by them, wherever they then stand. */
export const priceSheetHeadings = {
  number: 'No.',
  section: 'Section',
  code: 'Code',
  description: 'Description',
  quantity: 'Quantity',
  unit: 'Unit',
  unitPrice: 'Unit price',
  total: 'Total',
  note: 'Note',
  id: 'Item ID',
} as const;
export type PriceSheetColumn = keyof typeof priceSheetHeadings;
