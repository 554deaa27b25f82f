import type { IconName } from '../../../components/icon';
import type { ChallengeProgress } from '../../../models/challengeProgress';
import type { DayState } from '../../../models/dayRecord';
import { formatCount } from '../../../utils/formatCount';
import type { Formatters } from '../../../utils/formatters';

type ChallengeResult = { tone: DayState; icon: IconName; title: string };

const SUCCESS_TILE = { tone: 'essentials', icon: 'ribbon-outline' } as const;

function formatChallengeDay({ elapsedDayCount, challenge }: ChallengeProgress): string {
  return `Day ${elapsedDayCount} of ${challenge.lengthDays}`;
}

export function formatChallengePhase(progress: ChallengeProgress): string {
  const labels = {
    upcoming: 'Coming up',
    active: formatChallengeDay(progress),
    done: 'Finished',
    abandoned: 'Abandoned',
  };
  return labels[progress.phase];
}

export function describeChallenge(
  progress: ChallengeProgress,
  { formatDate, formatMoney }: Formatters,
): string {
  const { challenge, phase, elapsedDayCount, noSpendDayCount, savings } = progress;
  if (phase === 'upcoming')
    return `Starts ${formatDate(challenge.startDate, 'long')} · ${formatCount(challenge.lengthDays, 'day')}`;
  const parts = [
    phase === 'abandoned' && 'Abandoned',
    `${noSpendDayCount} of ${formatCount(elapsedDayCount, 'no-spend day')}`,
    savings.totalAmount > 0 && `${formatMoney(savings.totalAmount)} saved`,
  ];
  return parts.filter(Boolean).join(' · ');
}

/** The headline and icon of a challenge that has ended. Only a success gets the ribbon. */
export function describeChallengeResult({
  challenge,
  phase,
  noSpendDayCount,
  savings,
}: ChallengeProgress): ChallengeResult {
  const { lengthDays, targetNoSpendDays = 0, targetSaving = 0 } = challenge;
  const hasTarget = targetNoSpendDays > 0 || targetSaving > 0;
  if (hasTarget && noSpendDayCount >= targetNoSpendDays && savings.totalAmount >= targetSaving) {
    return { ...SUCCESS_TILE, title: 'You reached your target' };
  }
  if (noSpendDayCount === lengthDays)
    return { ...SUCCESS_TILE, title: 'Every day was a no-spend day' };
  return {
    tone: phase === 'done' ? 'kept' : 'unanswered',
    icon: 'flag-outline',
    title: 'Every day you kept counts',
  };
}
