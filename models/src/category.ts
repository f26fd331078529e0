import * as z from 'zod';

export const categories = [
  'Building materials',
  'Catering and food',
  'Chemicals',
  'Cleaning',
  'Construction',
  'Consulting',
  'Electrical',
  'Energy',
  'Farming and grounds',
  'Furniture',
  'IT hardware',
  'Logistics',
  'Machinery and tools',
  'Maintenance and repair',
  'Marketing',
  'Medical and laboratory',
  'Metals',
  'Office supplies',
  'Packaging',
  'Printing',
  'Safety and security',
  'Software',
  'Textiles and workwear',
  'Vehicles',
  'Other',
] as const;

export const categorySchema = z.enum(categories, { error: 'Choose a category from the list.' });
export type Category = z.infer<typeof categorySchema>;
