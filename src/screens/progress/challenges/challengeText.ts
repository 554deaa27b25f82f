import type { ChallengeProgress } from '../../../models/challengeProgress';
import { formatCount } from '../../../utils/formatCount';
import type { Formatters } from '../../../utils/formatters';

export function formatChallengeDay({ elapsedDayCount, challenge }: ChallengeProgress): string {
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

/** The headline of a challenge that has ended. It never scolds. */
export function describeChallengeResult({
  challenge,
  phase,
  noSpendDayCount,
  savings,
}: ChallengeProgress): string {
  const { lengthDays, targetNoSpendDays = 0, targetSaving = 0 } = challenge;
  if (phase === 'abandoned') return 'The days you kept still count';
  const hasTarget = targetNoSpendDays > 0 || targetSaving > 0;
  if (hasTarget && noSpendDayCount >= targetNoSpendDays && savings.totalAmount >= targetSaving)
    return 'You reached your target';
  return noSpendDayCount === lengthDays
    ? 'Every day was a no-spend day'
    : 'This challenge has ended';
}
