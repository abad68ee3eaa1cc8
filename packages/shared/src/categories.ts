// The six business categories and their on-screen names.
import { z } from 'zod';

export const CATEGORIES = [
  'restaurant',
  'gas',
  'grocery',
  'retail',
  'service',
  'entertainment',
] as const;

export const categorySchema = z.enum(CATEGORIES);
export type Category = z.infer<typeof categorySchema>;

export const CATEGORY_LABELS: Record<
  Category,
  { singular: string; plural: string }
> = {
  restaurant: { singular: 'Restaurant', plural: 'Restaurants' },
  gas: { singular: 'Gas', plural: 'Gas' },
  grocery: { singular: 'Groceries', plural: 'Groceries' },
  retail: { singular: 'Retail', plural: 'Retail' },
  service: { singular: 'Service', plural: 'Services' },
  entertainment: { singular: 'Entertainment', plural: 'Entertainment' },
};
