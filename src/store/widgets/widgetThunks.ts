import { getReminderId } from '../../models/reminder';
import { resolveWidgetAnswers, type WidgetAnswer } from '../../models/widgetInbox';
import type { WidgetSnapshot } from '../../models/widgetSnapshot';
import type { WidgetTaskCallbacks } from '../../widgets/widgetBridge';
import { selectDayRecord, selectRecordsByYear } from '../days/daySelectors';
import { dayRecordsDeleted, dayRecordsSaved } from '../days/daysSlice';
import { selectIsOnboarded } from '../settings/settingsSlice';
import { selectIsStorageReady } from '../storage/storageSlice';
import { loadAppData, persistState } from '../storage/storageThunks';
import type { AppDispatch, AppThunk } from '../types';
import { widgetAnswersImported, widgetConflictFound } from './widgetInboxSlice';
import { selectWidgetSnapshot } from './widgetSelectors';

function applyWidgetAnswers(answers: WidgetAnswer[]): AppThunk {
  return (dispatch, getState, { clock }) => {
    const recordsByYear = selectRecordsByYear(getState());
    const result = resolveWidgetAnswers(answers, recordsByYear, clock.getNow());
    dispatch(dayRecordsSaved(result.records));
    for (const answer of result.conflictingAnswers) dispatch(widgetConflictFound(answer));
  };
}

/** Imports each pending answer at most once. Resolves to the ids of those that are in storage. */
function importPendingAnswers(): AppThunk<Promise<string[]>> {
  return async (dispatch, getState, { widgets }) => {
    const pendingAnswers = await widgets.readPendingAnswers();
    if (pendingAnswers.length === 0 || !selectIsOnboarded(getState())) return [];

    const { importedAnswerIds } = getState().widgetInbox;
    const newAnswers = pendingAnswers.filter(({ id }) => !importedAnswerIds.includes(id));
    const pendingIds = pendingAnswers.map(({ id }) => id);
    if (newAnswers.length > 0) {
      dispatch(applyWidgetAnswers(newAnswers));
      dispatch(widgetAnswersImported(pendingIds));
    }
    return (await dispatch(persistState())) ? pendingIds : [];
  };
}

/** Imports the pending answers and publishes the snapshot. Calls may overlap. */
export function syncWidgets(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { widgets }) => {
    if (!selectIsStorageReady(getState())) return;
    const savedAnswerIds = await dispatch(importPendingAnswers());
    await widgets.publish(selectWidgetSnapshot(getState()), savedAnswerIds);
  };
}

/** Rejects if storage is unreadable, so that the task leaves the widget as it was last drawn. */
function requireAppData(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (await dispatch(loadAppData())) return;
    throw new Error(`Widget task aborted: storage status is ${getState().storage.status}`);
  };
}

function saveWidgetAnswer(answer: Omit<WidgetAnswer, 'id'>): AppThunk<Promise<void>> {
  return async (dispatch, getState, { notifications, system }) => {
    await dispatch(requireAppData());
    if (!selectIsOnboarded(getState())) return;

    const wasUnanswered = selectDayRecord(getState(), answer.date) === undefined;
    dispatch(applyWidgetAnswers([{ ...answer, id: system.generateId() }]));
    // The listeners do both as well, but Android may end the process once the task resolves.
    if (await dispatch(persistState())) {
      await notifications.cancel(getReminderId(answer.date));
    } else if (wasUnanswered) {
      // A widget cannot show a save error, so it asks again instead of showing an unsaved answer.
      dispatch(dayRecordsDeleted([answer.date]));
    }
  };
}

function loadWidgetSnapshot(): AppThunk<Promise<WidgetSnapshot | undefined>> {
  return async (dispatch, getState) => {
    await dispatch(requireAppData());
    return selectWidgetSnapshot(getState());
  };
}

export function createWidgetTaskCallbacks(dispatch: AppDispatch): WidgetTaskCallbacks {
  return {
    saveWidgetAnswer: (answer) => dispatch(saveWidgetAnswer(answer)),
    loadWidgetSnapshot: () => dispatch(loadWidgetSnapshot()),
  };
}
