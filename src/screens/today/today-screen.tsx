import type { ReactElement } from 'react';

import { Button } from '../../components/button';
import { ScrollContent } from '../../components/screen';
import { useDialSize } from '../../components/useDialSize';
import type { AnsweredState } from '../../models/dayRecord';
import { TabScreen } from '../../navigation/tab-screen';
import {
  selectQuestionDate,
  selectRecentGap,
  selectUnansweredYesterday,
} from '../../store/days/daySelectors';
import { selectToday } from '../../store/device/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { selectFormatters } from '../../store/settings/formatSelectors';
import { useDayActions } from '../day/useDayActions';
import { useOpenDayEditor } from '../day/useOpenDayEditor';
import { AnswerCard } from './answer-card';
import { GapNotice, YesterdayCard } from './backfill-prompts';
import { ChallengeLink } from './challenge-link';
import { StreakPanel } from './streak-panel';
import { Suggestions } from './suggestions';
import { UrgeLinks } from './urge-links';
import { useDisplayedDate } from './useDisplayedDate';

const MAX_DIAL_SIZE = 256;
/** The header, the best-streak bar, the question card and the tab bar. */
const RESERVED_HEIGHT = 396;
const YESTERDAY_CARD_HEIGHT = 160;

export function TodayScreen(): ReactElement {
  const { formatDate } = useAppSelector(selectFormatters);
  const today = useAppSelector(selectToday);
  const questionDate = useAppSelector(selectQuestionDate);
  const unansweredYesterday = useAppSelector(selectUnansweredYesterday);
  const gap = useAppSelector(selectRecentGap);
  const { date, setAnsweredDate } = useDisplayedDate();
  const { answerDay } = useDayActions();
  const openDayEditor = useOpenDayEditor();
  const hasYesterdayCard = unansweredYesterday !== undefined && questionDate === today;
  const dialSize = useDialSize(
    MAX_DIAL_SIZE,
    RESERVED_HEIGHT + (hasYesterdayCard ? YESTERDAY_CARD_HEIGHT : 0),
  );
  const editDay = (): void => openDayEditor(date);

  function handleAnswer(state: AnsweredState): void {
    if (date !== today) setAnsweredDate(date);
    answerDay(date, state);
  }

  return (
    <TabScreen title={formatDate(today, 'full')}>
      <ScrollContent>
        <StreakPanel dialSize={dialSize} onLongPress={editDay} />
        {gap && gap.startDate !== unansweredYesterday && <GapNotice {...gap} />}
        {hasYesterdayCard && <YesterdayCard date={unansweredYesterday} />}
        <AnswerCard date={date} onAnswer={handleAnswer} onEdit={editDay} />
        {date !== questionDate && (
          <Button
            variant="outline"
            size="small"
            label="Answer for today now"
            onPress={() => setAnsweredDate(undefined)}
          />
        )}
        <Suggestions date={date} />
        <UrgeLinks />
        <ChallengeLink />
      </ScrollContent>
    </TabScreen>
  );
}
