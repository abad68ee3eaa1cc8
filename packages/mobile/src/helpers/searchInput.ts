// The search field and the category chips, and how a chip changes them.
import { CATEGORY_LABELS, type Category } from '@throughline/shared';

export interface SearchInput {
  query: string;
  category?: Category;
}

/** Typed text is kept; otherwise the field shows the category's name. */
export function toggleCategory(
  { query, category }: SearchInput,
  tappedCategory: Category
): SearchInput {
  const chipQuery = category ? CATEGORY_LABELS[category].plural : '';
  const typedQuery = query.trim() === '' || query === chipQuery ? '' : query;
  if (tappedCategory === category) return { query: typedQuery };
  return {
    query: typedQuery || CATEGORY_LABELS[tappedCategory].plural,
    category: tappedCategory,
  };
}
