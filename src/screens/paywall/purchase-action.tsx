import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/button';
import { Notice } from '../../components/notice';
import { Text } from '../../components/text';
import type { Offer } from '../../models/offer';
import { selectBillingOperation } from '../../store/billing/billingOperationSlice';
import { useAppSelector } from '../../store/hooks';
import { BILLING_MESSAGES, formatRecurringPrice } from './billingText';
import type { PaywallState } from './usePaywall';

function SubscribeButton({ offer, onPress }: { offer: Offer; onPress(): void }): ReactElement {
  const operation = useAppSelector(selectBillingOperation);
  const hasTrial = offer.trialDayCount > 0;
  return (
    <>
      <Button
        label={hasTrial ? `Start ${offer.trialDayCount}-day free trial` : 'Subscribe'}
        isBusy={operation === 'purchase'}
        onPress={onPress}
      />
      <Text variant="caption" color="muted" className="text-center">
        {hasTrial && 'Then '}
        {formatRecurringPrice(offer)}. Renews until you cancel in your store settings.
      </Text>
    </>
  );
}

/** The latest store outcome, above the button that buys the selected plan. */
export function PurchaseAction(paywall: PaywallState): ReactElement {
  const { offers, outcome, selectedPlanId, startPurchase, retryFailedRequests } = paywall;
  const offer = offers?.find(({ planId }) => planId === selectedPlanId);
  const message = outcome && BILLING_MESSAGES[outcome];
  const isConnectionError = outcome === 'unreachable' || outcome === 'timeout';
  return (
    <View className="gap-2.5">
      {message !== undefined && (
        <Notice
          message={message}
          isAnnounced
          isWarning={isConnectionError || outcome === 'refused'}
          action={
            isConnectionError && offer
              ? { label: 'Retry', onPress: retryFailedRequests }
              : undefined
          }
        />
      )}
      {offer ? (
        <SubscribeButton offer={offer} onPress={startPurchase} />
      ) : (
        <Button
          label={offers ? 'Retry' : 'Loading prices'}
          isBusy={!offers}
          onPress={retryFailedRequests}
        />
      )}
    </View>
  );
}
