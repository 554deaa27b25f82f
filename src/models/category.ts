import { z } from 'zod';

import { createRequiredTextSchema, idSchema } from './fieldSchemas';

export const MAX_CATEGORY_NAME_LENGTH = 30;
const DEFAULT_CATEGORY_NAMES = ['Rent', 'Bills', 'Transport', 'Groceries'];

export const categoryNameSchema = createRequiredTextSchema(
  MAX_CATEGORY_NAME_LENGTH,
  'Enter a name.',
);

export const essentialCategorySchema = z.object({
  id: idSchema,
  name: categoryNameSchema,
  order: z.number().int(),
  archived: z.boolean(),
});
export type EssentialCategory = z.infer<typeof essentialCategorySchema>;

/** Category names are unique under this normalisation. */
export function normalizeCategoryName(name: string): string {
  return name.trim().normalize().toLowerCase();
}

export function createDefaultCategories(generateId: () => string): EssentialCategory[] {
  return DEFAULT_CATEGORY_NAMES.map((name, order) => ({
    id: generateId(),
    name,
    order,
    archived: false,
  }));
}

export function findCategoryByName(
  categories: readonly EssentialCategory[],
  name: string,
): EssentialCategory | undefined {
  const normalizedName = normalizeCategoryName(name);
  return categories.find((category) => normalizeCategoryName(category.name) === normalizedName);
}
