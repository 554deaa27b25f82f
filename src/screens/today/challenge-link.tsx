import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup, ListRow } from '../../components/list-group';
import { selectCurrentChallengeProgress } from '../../store/challenges/challengesSlice';
import { useAppSelector } from '../../store/hooks';
import { formatChallengePhase } from '../progress/challenges/challengeText';

export function ChallengeLink(): ReactElement | null {
  const navigation = useNavigation();
  const progress = useAppSelector(selectCurrentChallengeProgress);
  if (!progress) return null;

  const { id, name } = progress.challenge;
  return (
    <ListGroup>
      <ListRow
        icon="flag-outline"
        label={name}
        value={formatChallengePhase(progress)}
        onPress={() => navigation.navigate('ChallengeDetail', { id })}
      />
    </ListGroup>
  );
}
