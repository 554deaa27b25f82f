import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { ScrollContent } from '../../components/screen';
import { useDialSize } from '../../components/useDialSize';
import { TabScreen } from '../../navigation/tab-screen';
import {
  selectDayRecord,
  selectQuestionDate,
  selectUnansweredYesterday,
} from '../../store/days/daySelectors';
import { selectToday } from '../../store/device/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { selectFormatters } from '../../store/settings/settingsSlice';
import type { DateKey } from '../../utils/dateKey';
import { DayQuestion } from '../day/day-question';
import { useDayActions } from '../day/useDayActions';
import { useOpenDayEditor } from '../day/useOpenDayEditor';
import { AnswerSummary } from './answer-summary';
import { BackfillCard } from './backfill-card';
import { ChallengeLink } from './challenge-link';
import { StreakPanel } from './streak-panel';
import { Suggestions } from './suggestions';
import { UrgeLinks } from './urge-links';

const MAX_DIAL_SIZE = 256;
/** The header, the best-run bar, the question card and the tab bar. */
const RESERVED_HEIGHT = 396;
const BACKFILL_RESERVED_HEIGHT = 160;

function AnswerCard({ date, onEdit }: { date: DateKey; onEdit(): void }): ReactElement {
  const record = useAppSelector((state) => selectDayRecord(state, date));
  const { answerDay } = useDayActions();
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
        <DayQuestion date={date} onAnswer={(state) => answerDay(date, state)} />
      )}
    </Pressable>
  );
}

export function TodayScreen(): ReactElement {
  const { formatDate } = useAppSelector(selectFormatters);
  const today = useAppSelector(selectToday);
  const questionDate = useAppSelector(selectQuestionDate);
  const unansweredYesterday = useAppSelector(selectUnansweredYesterday);
  const openDayEditor = useOpenDayEditor();
  const dialSize = useDialSize(
    MAX_DIAL_SIZE,
    RESERVED_HEIGHT + (unansweredYesterday ? BACKFILL_RESERVED_HEIGHT : 0),
  );
  const editQuestionDate = (): void => openDayEditor(questionDate);

  return (
    <TabScreen title={formatDate(today, 'full')}>
      <ScrollContent>
        <StreakPanel dialSize={dialSize} onLongPress={editQuestionDate} />
        {unansweredYesterday && (
          <BackfillCard yesterday={unansweredYesterday} isAskedBelow={questionDate !== today} />
        )}
        <AnswerCard date={questionDate} onEdit={editQuestionDate} />
        <UrgeLinks />
        <ChallengeLink />
        <Suggestions />
      </ScrollContent>
    </TabScreen>
  );
}
