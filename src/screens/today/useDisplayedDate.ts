import { useState } from 'react';

import { QUESTION_CUTOFF_TIME } from '../../models/questionDate';
import { selectQuestionDate, selectTodayRecord } from '../../store/days/daySelectors';
import { selectTimeOfDay, selectToday } from '../../store/device/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { countDaysBetween, type DateKey } from '../../utils/dateKey';

type DisplayedDate = { date: DateKey; setAnsweredDate(date: DateKey | undefined): void };

/**
 * Returns the question date, except that an answer for yesterday stays in view until the cutoff,
 * so that a second tap cannot answer a day that has just begun.
 */
export function useDisplayedDate(): DisplayedDate {
  const today = useAppSelector(selectToday);
  const questionDate = useAppSelector(selectQuestionDate);
  const canShowYesterday = useAppSelector(
    (state) => selectTimeOfDay(state) < QUESTION_CUTOFF_TIME && !selectTodayRecord(state),
  );
  const [answeredDate, setAnsweredDate] = useState<DateKey>();
  const isYesterday = answeredDate !== undefined && countDaysBetween(answeredDate, today) === 1;
  return { date: canShowYesterday && isYesterday ? answeredDate : questionDate, setAnsweredDate };
}
