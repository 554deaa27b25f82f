import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Icon } from '../../components/icon';
import { PressableScale } from '../../components/pressable-scale';
import { TitleLine } from '../../components/summary-row';
import { Text } from '../../components/text';
import type { Offer, PlanId } from '../../models/offer';
import { useColors } from '../../theme/useColors';
import { formatCount } from '../../utils/formatCount';
import { formatRecurringPrice, PLAN_LABELS } from './billingText';

type PlanOptionProps = {
  planId: PlanId;
  /** Undefined until the store has answered. */
  offer: Offer | undefined;
  savingPercent: number | undefined;
  isLoading: boolean;
  isSelected: boolean;
  onPress(): void;
};

export function PlanOption({
  planId,
  offer,
  savingPercent,
  isLoading,
  isSelected,
  onPress,
}: PlanOptionProps): ReactElement {
  const colors = useColors();
  const trialText = offer?.trialDayCount
    ? `${formatCount(offer.trialDayCount, 'day')} free`
    : `Billed ${planId}`;
  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx(
        'flex-row items-center gap-3 rounded-card border-2 bg-card px-3.5 py-2.5',
        isSelected ? 'border-accent' : 'border-card',
      )}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'accent' : 'muted'}
      />
      <View className="flex-1">
        <TitleLine title={PLAN_LABELS[planId]} value={offer && formatRecurringPrice(offer)} />
        <Text variant="detail" color="muted">
          {trialText}
          {savingPercent !== undefined && (
            <Text variant="detailStrong" color="accent">{` · Save ${savingPercent}%`}</Text>
          )}
        </Text>
      </View>
      {isLoading && <ActivityIndicator aria-hidden color={colors.muted} />}
    </PressableScale>
  );
}
