import { createSelector } from '@reduxjs/toolkit';

import { createWidgetSnapshot, type WidgetSnapshot } from '../../models/widgetSnapshot';
import { selectQuestionDate, selectRecordsByYear, selectStreakSummary } from '../days/daySelectors';
import { selectToday } from '../device/deviceSlice';
import { selectFormatters } from '../settings/formatSelectors';
import {
  selectDialFinish,
  selectIsOnboarded,
  selectOnboardingDate,
} from '../settings/settingsSlice';
import type { RootState } from '../types';

const selectWidgetContext = createSelector(
  [selectToday, selectQuestionDate, selectOnboardingDate, selectDialFinish, selectFormatters],
  (date, questionDate, onboardingDate, dialFinish, { formatDate }) => {
    const questionDateLabel = formatDate(questionDate, 'short');
    return { date, questionDate, questionDateLabel, onboardingDate, dialFinish };
  },
);

const selectOnboardedSnapshot = createSelector(
  [selectRecordsByYear, selectStreakSummary, selectWidgetContext],
  createWidgetSnapshot,
);

export const selectWidgetSnapshot = (state: RootState): WidgetSnapshot | undefined =>
  selectIsOnboarded(state) ? selectOnboardedSnapshot(state) : undefined;
