import type { MergeRules } from './drafts';

/** How a form's fields are compared, and how they are named to the user where they clash. */
export interface FieldRules extends MergeRules {
  labelOf?: (name: string, value: unknown) => string | undefined;
  /** Nothing where `plainText` will do. It is not asked about a blank. */
  textOf?: (name: string, value: unknown) => string | undefined;
}

export function plainText(value: unknown): string {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value !== 'object' || value === null) return String(value ?? '');
  return Object.values(value).map(plainText).filter(Boolean).join(', ');
}

/** For a form of plain fields that edits what the server holds. */
export const editedFields = (labels: Record<string, string>): FieldRules => ({
  isEdit: true,
  labelOf: (name) => labels[name],
});

/** Of a form's output, the part to send. */
export function only<Whole extends object>(whole: Whole, names: string[]): Partial<Whole> {
  return Object.fromEntries(Object.entries(whole).filter(([name]) => names.includes(name))) as Partial<Whole>;
}
