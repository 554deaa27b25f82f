import { type EssentialCategory, findCategoryByName } from '../../models/category';
import { canAddCategory } from '../../models/limits';
import type { Result } from '../../utils/result';
import { selectIsPro } from '../billing/entitlementSlice';
import type { AppThunk, RootState } from '../types';
import { categorySaved, selectActiveCategories, selectCategories } from './categoriesSlice';

export const selectCanAddCategory = (state: RootState): boolean =>
  canAddCategory(selectActiveCategories(state).length, selectIsPro(state));

/** Adding the name of an archived category restores that category. */
export function addCategory(name: string): AppThunk<Result<'categories' | 'duplicateName'>> {
  return (dispatch, getState, { system }) => {
    const categories = selectCategories(getState());
    const existingCategory = findCategoryByName(categories, name);
    if (existingCategory?.archived) return dispatch(restoreCategory(existingCategory));
    if (existingCategory) return { ok: false, reason: 'duplicateName' };
    if (!selectCanAddCategory(getState())) return { ok: false, reason: 'categories' };
    dispatch(
      categorySaved({ id: system.generateId(), name, order: categories.length, archived: false }),
    );
    return { ok: true };
  };
}

export function renameCategory(
  category: EssentialCategory,
  name: string,
): AppThunk<Result<'duplicateName'>> {
  return (dispatch, getState) => {
    const otherCategories = selectCategories(getState()).filter(({ id }) => id !== category.id);
    if (findCategoryByName(otherCategories, name)) return { ok: false, reason: 'duplicateName' };
    dispatch(categorySaved({ ...category, name }));
    return { ok: true };
  };
}

export function archiveCategory(category: EssentialCategory): AppThunk {
  return (dispatch) => {
    dispatch(categorySaved({ ...category, archived: true }));
  };
}

export function restoreCategory(category: EssentialCategory): AppThunk<Result<'categories'>> {
  return (dispatch, getState) => {
    if (!selectCanAddCategory(getState())) return { ok: false, reason: 'categories' };
    dispatch(categorySaved({ ...category, archived: false }));
    return { ok: true };
  };
}
