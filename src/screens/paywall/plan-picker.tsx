import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/button';
import { Text } from '../../components/text';
import {
  calculateYearlySavingPercent,
  type Offer,
  PLAN_IDS,
  type PlanId,
} from '../../models/offer';
import { selectBillingOperation } from '../../store/billing/billingOperationSlice';
import { useAppSelector } from '../../store/hooks';
import { formatRecurringPrice } from './billingText';
import { PlanOption } from './plan-option';
import type { Paywall } from './usePaywall';

function getActionLabel(offer: Offer | undefined, isLoading: boolean): string {
  if (isLoading) return 'Loading prices';
  return offer?.trialDayCount ? `Start ${offer.trialDayCount}-day free trial` : 'Subscribe';
}

export function PlanPicker({ offers, reloadOffers, startPurchase }: Paywall): ReactElement {
  const operation = useAppSelector(selectBillingOperation);
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId>('yearly');
  const findOffer = (planId: PlanId): Offer | undefined =>
    offers?.find((offer) => offer.planId === planId);
  const selectedOffer = findOffer(selectedPlanId);
  const isLoading = offers === undefined;

  function selectPlan(planId: PlanId): void {
    setSelectedPlanId(planId);
    if (offers?.length === 0) reloadOffers();
  }

  return (
    <View className="gap-2.5">
      <View role="radiogroup" aria-label="Plans" className="gap-2.5">
        {PLAN_IDS.map((planId) => (
          <PlanOption
            key={planId}
            planId={planId}
            offer={findOffer(planId)}
            savingPercent={
              planId === 'yearly' ? calculateYearlySavingPercent(offers ?? []) : undefined
            }
            isLoading={isLoading}
            isSelected={planId === selectedPlanId}
            onPress={() => selectPlan(planId)}
          />
        ))}
      </View>
      <Button
        label={getActionLabel(selectedOffer, isLoading)}
        isBusy={isLoading || operation === 'purchase'}
        onPress={() => (selectedOffer ? startPurchase(selectedPlanId) : reloadOffers())}
      />
      <Text variant="caption" color="muted" className="text-center">
        {selectedOffer &&
          `${selectedOffer.trialDayCount > 0 ? 'Then ' : ''}${formatRecurringPrice(selectedOffer)}. `}
        Renews until you cancel in your store settings.
      </Text>
    </View>
  );
}
