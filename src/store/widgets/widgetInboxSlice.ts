import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { EMPTY_WIDGET_INBOX, type WidgetAnswer } from '../../models/widgetInbox';
import { appDataLoaded } from '../actions';
import type { RootState } from '../types';

const widgetInboxSlice = createSlice({
  name: 'widgetInbox',
  initialState: EMPTY_WIDGET_INBOX,
  reducers: {
    widgetAnswersImported(state, action: PayloadAction<string[]>) {
      state.importedAnswerIds = action.payload;
    },
    widgetConflictFound(state, { payload: answer }: PayloadAction<WidgetAnswer>) {
      const otherConflicts = state.conflictingAnswers.filter(({ date }) => date !== answer.date);
      state.conflictingAnswers = [...otherConflicts, answer];
    },
    widgetConflictResolved(state, action: PayloadAction<string>) {
      state.conflictingAnswers = state.conflictingAnswers.filter(({ id }) => id !== action.payload);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(appDataLoaded, (_state, action) => action.payload.widgetInbox),
});

export const widgetInboxReducer = widgetInboxSlice.reducer;
export const { widgetAnswersImported, widgetConflictFound, widgetConflictResolved } =
  widgetInboxSlice.actions;

export const selectFirstWidgetConflict = (state: RootState): WidgetAnswer | undefined =>
  state.widgetInbox.conflictingAnswers[0];
