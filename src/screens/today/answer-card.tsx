import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { AnsweredState } from '../../models/dayRecord';
import { selectDayRecord } from '../../store/days/daySelectors';
import { useAppSelector } from '../../store/hooks';
import type { DateKey } from '../../utils/dateKey';
import { DayQuestion } from '../day/day-question';
import { AnswerSummary } from './answer-summary';

type AnswerCardProps = { date: DateKey; onAnswer(state: AnsweredState): void; onEdit(): void };

export function AnswerCard({ date, onAnswer, onEdit }: AnswerCardProps): ReactElement {
  const record = useAppSelector((state) => selectDayRecord(state, date));
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onLongPress={onEdit}
      className="rounded-card bg-card p-4"
    >
      {record ? (
        <AnswerSummary record={record} onEdit={onEdit} />
      ) : (
        <DayQuestion date={date} onAnswer={onAnswer} />
      )}
    </Pressable>
  );
}
