import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { EssentialCategory } from '../../models/category';
import { moveItem } from '../../models/ordering';
import { upsertById } from '../../utils/upsertById';
import { appDataLoaded } from '../actions';
import type { RootState } from '../types';

const categoriesSlice = createSlice({
  name: 'categories',
  initialState: [] as EssentialCategory[],
  reducers: {
    categorySaved: (state, action: PayloadAction<EssentialCategory>) =>
      upsertById(state, action.payload),
    /** The indexes refer to the active categories. */
    categoryMoved(state, action: PayloadAction<{ fromIndex: number; toIndex: number }>) {
      const active = state.filter((category) => !category.archived);
      const archived = state.filter((category) => category.archived);
      return moveItem([...active, ...archived], action.payload.fromIndex, action.payload.toIndex);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(appDataLoaded, (_state, action) => action.payload.categories),
});

export const categoriesReducer = categoriesSlice.reducer;
export const { categorySaved, categoryMoved } = categoriesSlice.actions;

export const selectCategories = (state: RootState): EssentialCategory[] => state.categories;

export const selectCategory = (state: RootState, id?: string): EssentialCategory | undefined =>
  state.categories.find((category) => category.id === id);

export const selectActiveCategories = createSelector([selectCategories], (categories) =>
  categories.filter((category) => !category.archived),
);

export const selectArchivedCategories = createSelector([selectCategories], (categories) =>
  categories.filter((category) => category.archived),
);
