import type { ReactElement } from 'react';
import { View } from 'react-native';

import { calculateYearlySavingPercent, PLAN_IDS } from '../../models/offer';
import { PlanOption } from './plan-option';
import type { PaywallState } from './usePaywall';

export function PlanPicker({ offers, selectedPlanId, selectPlan }: PaywallState): ReactElement {
  return (
    <View role="radiogroup" aria-label="Plans" className="gap-2.5">
      {PLAN_IDS.map((planId) => (
        <PlanOption
          key={planId}
          planId={planId}
          offer={offers?.find((offer) => offer.planId === planId)}
          savingPercent={
            planId === 'yearly' ? calculateYearlySavingPercent(offers ?? []) : undefined
          }
          isLoading={offers === undefined}
          isSelected={planId === selectedPlanId}
          onPress={() => selectPlan(planId)}
        />
      ))}
    </View>
  );
}
