export type SupplierList = 'mine' | 'directory';

export const supplierLists: { value: SupplierList; label: string }[] = [
  { value: 'mine', label: 'My suppliers' },
  { value: 'directory', label: 'Directory' },
];
