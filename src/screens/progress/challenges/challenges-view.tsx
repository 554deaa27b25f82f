import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { AddButton, LIST_PADDING_WITH_ADD_BUTTON } from '../../../components/add-button';
import { Button } from '../../../components/button';
import { EmptyState } from '../../../components/empty-state';
import { PressableScale } from '../../../components/pressable-scale';
import { ScrollContent } from '../../../components/screen';
import { SectionTitle } from '../../../components/section-title';
import { SummaryCard } from '../../../components/summary-row';
import type { ChallengePhase, ChallengeProgress } from '../../../models/challengeProgress';
import { useLimitedNavigation } from '../../../navigation/useLimitedNavigation';
import {
  selectCanAddChallenge,
  selectChallengeProgress,
} from '../../../store/challenges/challengesSlice';
import { useAppSelector } from '../../../store/hooks';
import { selectFormatters } from '../../../store/settings/formatSelectors';
import { ChallengeOverview } from './challenge-overview';
import { describeChallenge, describeChallengeResult } from './challengeText';

const ACTIVE_CARD_ROW_COUNT = 3;

const UPCOMING_TILE = { tone: 'frozen', icon: 'flag-outline' } as const;

function ChallengeCard({ progress }: { progress: ChallengeProgress }): ReactElement {
  const navigation = useNavigation();
  const formatters = useAppSelector(selectFormatters);
  const { challenge, phase } = progress;
  const openDetail = (): void => navigation.navigate('ChallengeDetail', { id: challenge.id });

  if (phase !== 'active') {
    return (
      <SummaryCard
        {...(phase === 'upcoming' ? UPCOMING_TILE : describeChallengeResult(progress))}
        title={challenge.name}
        subtitle={describeChallenge(progress, formatters)}
        onPress={openDetail}
      />
    );
  }
  return (
    <PressableScale onPress={openDetail} className="rounded-card bg-card p-4">
      <ChallengeOverview progress={progress} maxRowCount={ACTIVE_CARD_ROW_COUNT} />
    </PressableScale>
  );
}

function ChallengeSection({
  title,
  entries,
}: {
  title?: string;
  entries: ChallengeProgress[];
}): ReactElement | null {
  if (entries.length === 0) return null;
  return (
    <>
      {title !== undefined && <SectionTitle title={title} />}
      <View className="gap-3 pb-3">
        {entries.map((progress) => (
          <ChallengeCard key={progress.challenge.id} progress={progress} />
        ))}
      </View>
    </>
  );
}

export function ChallengesView(): ReactElement {
  const entries = useAppSelector(selectChallengeProgress);
  const canAddChallenge = useAppSelector(selectCanAddChallenge);
  const openLimitedRoute = useLimitedNavigation();
  const openNewChallenge = (): void =>
    openLimitedRoute({ name: 'ChallengeEditor' }, 'challenges', canAddChallenge);
  const filterByPhase = (...phases: ChallengePhase[]): ChallengeProgress[] =>
    entries.filter(({ phase }) => phases.includes(phase));

  if (entries.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          tone="frozen"
          icon="flag-outline"
          title="Set yourself a challenge"
          message="A no-buy week, a low-buy year, or a fund for one thing you really want."
        >
          <Button
            icon={canAddChallenge ? 'add' : 'lock-closed-outline'}
            label={canAddChallenge ? 'Add a challenge' : 'Add a challenge with Pro'}
            onPress={openNewChallenge}
            className="self-center px-6"
          />
        </EmptyState>
      </ScrollContent>
    );
  }

  return (
    <>
      <ScrollView contentContainerStyle={LIST_PADDING_WITH_ADD_BUTTON}>
        <ChallengeSection entries={filterByPhase('active')} />
        <ChallengeSection title="Coming up" entries={filterByPhase('upcoming').reverse()} />
        <ChallengeSection title="Finished" entries={filterByPhase('done', 'abandoned')} />
      </ScrollView>
      <AddButton label="Add a challenge" onPress={openNewChallenge} />
    </>
  );
}
