import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  type ChecklistQuestion,
  MAX_QUESTION_COUNT,
  MIN_QUESTION_COUNT,
} from '../../models/checklistQuestion';
import { assignOrder, moveItem } from '../../models/ordering';
import { upsertById } from '../../utils/upsertById';
import { appDataLoaded } from '../actions';
import type { AppThunk, RootState } from '../types';

const checklistSlice = createSlice({
  name: 'checklist',
  initialState: [] as ChecklistQuestion[],
  reducers: {
    questionSaved: (state, action: PayloadAction<ChecklistQuestion>) =>
      upsertById(state, action.payload),
    questionDeleted: (state, action: PayloadAction<string>) =>
      assignOrder(state.filter(({ id }) => id !== action.payload)),
    questionMoved: (state, action: PayloadAction<{ fromIndex: number; toIndex: number }>) =>
      moveItem(state, action.payload.fromIndex, action.payload.toIndex),
  },
  extraReducers: (builder) =>
    builder.addCase(appDataLoaded, (_state, action) => action.payload.checklist),
});

export const checklistReducer = checklistSlice.reducer;
export const { questionSaved, questionMoved } = checklistSlice.actions;

export const selectChecklist = (state: RootState): ChecklistQuestion[] => state.checklist;
export const selectCanAddQuestion = (state: RootState): boolean =>
  state.checklist.length < MAX_QUESTION_COUNT;
export const selectCanDeleteQuestion = (state: RootState): boolean =>
  state.checklist.length > MIN_QUESTION_COUNT;

export function addQuestion(text: string): AppThunk {
  return (dispatch, getState, { system }) => {
    if (!selectCanAddQuestion(getState())) return;
    dispatch(
      questionSaved({ id: system.generateId(), text, order: selectChecklist(getState()).length }),
    );
  };
}

export function deleteQuestion(id: string): AppThunk {
  return (dispatch, getState) => {
    if (selectCanDeleteQuestion(getState())) dispatch(checklistSlice.actions.questionDeleted(id));
  };
}
