import type { ReactElement } from 'react';

import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { useConfirmDialog } from '../../../components/confirm-dialog';
import { ListGroup, ListRow } from '../../../components/list-group';
import { ScrollScreen } from '../../../components/screen';
import { StatCard } from '../../../components/stat-card';
import { StateCountsCard } from '../../../components/state-counts-card';
import { SummaryRow } from '../../../components/summary-row';
import { showToast } from '../../../components/toast';
import type { RouteProps } from '../../../navigation/routes';
import {
  abandonChallenge,
  challengeDeleted,
  challengeSaved,
  selectChallengeProgress,
} from '../../../store/challenges/challengesSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectFormatters } from '../../../store/settings/formatSelectors';
import { ChallengeOverview } from './challenge-overview';
import { describeChallenge, describeChallengeResult } from './challengeText';

export function ChallengeDetailScreen({
  navigation,
  route,
}: RouteProps<'ChallengeDetail'>): ReactElement | null {
  const { id } = route.params;
  const dispatch = useAppDispatch();
  const formatters = useAppSelector(selectFormatters);
  const progress = useAppSelector(selectChallengeProgress).find(
    ({ challenge }) => challenge.id === id,
  );
  const requestConfirmation = useConfirmDialog();
  // The screen stays mounted during the transition that follows a deletion.
  if (!progress) return null;

  const { challenge, phase, stateCounts, savings } = progress;
  const { formatMoney } = formatters;
  const undoChange = (): void => void dispatch(challengeSaved(challenge));

  async function confirmAbandonment(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Abandon this challenge?',
      message: 'It ends today and moves to Finished. Your days and your run stay as they are.',
      confirmLabel: 'Abandon',
    });
    if (!isConfirmed) return;
    dispatch(abandonChallenge(challenge));
    showToast('Challenge abandoned', undoChange);
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this challenge?',
      message: 'Your days and your run stay as they are.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    dispatch(challengeDeleted(id));
    showToast('Challenge deleted', undoChange);
  }

  return (
    <ScrollScreen
      title="Challenge"
      trailing={
        <Button
          variant="text"
          size="small"
          label="Edit"
          onPress={() => navigation.navigate('ChallengeEditor', { id })}
        />
      }
    >
      {(phase === 'done' || phase === 'abandoned') && (
        <Card>
          <SummaryRow
            {...describeChallengeResult(progress)}
            subtitle={describeChallenge(progress, formatters)}
          />
        </Card>
      )}
      <Card>
        <ChallengeOverview progress={progress} />
      </Card>
      {phase !== 'upcoming' && (
        <>
          <StateCountsCard counts={stateCounts} />
          <StatCard
            value={formatMoney(savings.totalAmount)}
            label="Estimated savings"
            detail={`${formatMoney(savings.savedAmount)} saved on these days · ${formatMoney(savings.letGoAmount)} let go`}
          />
        </>
      )}
      <ListGroup>
        {phase === 'active' && (
          <ListRow icon="exit-outline" label="Abandon challenge" onPress={confirmAbandonment} />
        )}
        <ListRow
          icon="trash-outline"
          label="Delete challenge"
          isDestructive
          onPress={confirmDeletion}
        />
      </ListGroup>
    </ScrollScreen>
  );
}
