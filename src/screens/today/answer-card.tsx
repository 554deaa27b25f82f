import { type ReactElement, useState } from 'react';
import { Pressable } from 'react-native';

import { Button } from '../../components/button';
import type { AnsweredState } from '../../models/dayRecord';
import { QUESTION_CUTOFF_TIME } from '../../models/questionDate';
import {
  selectDayRecord,
  selectQuestionDate,
  selectTodayRecord,
} from '../../store/days/daySelectors';
import { selectTimeOfDay } from '../../store/device/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import type { DateKey } from '../../utils/dateKey';
import { DayQuestion } from '../day/day-question';
import { useDayActions } from '../day/useDayActions';
import { useOpenDayEditor } from '../day/useOpenDayEditor';
import { AnswerSummary } from './answer-summary';

export function AnswerCard(): ReactElement {
  const questionDate = useAppSelector(selectQuestionDate);
  const { answerDay } = useDayActions();
  const openDayEditor = useOpenDayEditor();

  // An answer for yesterday stays in view, so that a second tap cannot answer the new day.
  const [answeredDate, setAnsweredDate] = useState<DateKey>();
  const canShowYesterday = useAppSelector(
    (state) => selectTimeOfDay(state) < QUESTION_CUTOFF_TIME && !selectTodayRecord(state),
  );
  const date =
    canShowYesterday && answeredDate && answeredDate < questionDate ? answeredDate : questionDate;
  const record = useAppSelector((state) => selectDayRecord(state, date));
  const editDay = (): void => openDayEditor(date);

  function handleAnswer(state: AnsweredState): void {
    setAnsweredDate(date);
    answerDay(date, state);
  }

  return (
    <>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onLongPress={editDay}
        className="rounded-card bg-card p-4"
      >
        {record ? (
          <AnswerSummary record={record} onEdit={editDay} />
        ) : (
          <DayQuestion date={date} onAnswer={handleAnswer} />
        )}
      </Pressable>
      {date !== questionDate && (
        <Button
          variant="outline"
          size="small"
          label="Answer for today now"
          onPress={() => setAnsweredDate(undefined)}
        />
      )}
    </>
  );
}
