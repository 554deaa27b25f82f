import { StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { IconButton } from '../../components/icon-button';
import { Notice } from '../../components/notice';
import { Screen, ScreenHeader, ScrollContent } from '../../components/screen';
import { SummaryRow } from '../../components/summary-row';
import { showToast } from '../../components/toast';
import type { RouteProps } from '../../navigation/routes';
import { selectBillingOperation } from '../../store/billing/billingOperationSlice';
import { selectIsPro } from '../../store/billing/entitlementSlice';
import { useAppSelector } from '../../store/hooks';
import { BILLING_MESSAGES, LIMIT_MESSAGES, selectPlanDescription } from './billingText';
import { PlanPicker } from './plan-picker';
import { ProBenefits } from './pro-benefits';
import { type Paywall, usePaywall } from './usePaywall';

/** Shows the latest store outcome, or else the limit that opened the Paywall. */
function PaywallNotice({
  outcome,
  retryLastOperation,
  limitMessage,
}: Paywall & { limitMessage?: string }): ReactElement | null {
  const outcomeMessage = outcome && BILLING_MESSAGES[outcome];
  const message = outcomeMessage ?? limitMessage;
  if (!message) return null;

  const canRetry = outcome === 'unreachable' || outcome === 'timeout';
  return (
    <View className="px-4 pb-2">
      <Notice
        message={message}
        isWarning={outcomeMessage !== undefined}
        icon={outcomeMessage ? undefined : 'lock-closed-outline'}
        action={canRetry ? { label: 'Retry', onPress: retryLastOperation } : undefined}
      />
    </View>
  );
}

export function PaywallScreen({
  navigation,
  route: { params },
}: RouteProps<'Paywall'>): ReactElement {
  const isPro = useAppSelector(selectIsPro);
  const planDescription = useAppSelector(selectPlanDescription);
  const operation = useAppSelector(selectBillingOperation);
  const paywall = usePaywall(handleUnlocked);

  function resumeBlockedAction(): void {
    if (params?.nextRoute)
      navigation.dispatch(StackActions.replace(params.nextRoute.name, params.nextRoute.params));
    else navigation.goBack();
  }

  function handleUnlocked(outcome: 'purchased' | 'restored'): void {
    showToast(BILLING_MESSAGES[outcome]);
    // The Paywall can be closed while the store is still working.
    if (navigation.isFocused()) resumeBlockedAction();
  }

  return (
    <Screen>
      <ScreenHeader
        leading={<IconButton icon="close" label="Close" onPress={navigation.goBack} />}
        trailing={
          !isPro && (
            <Button
              variant="text"
              size="small"
              label="Restore"
              isBusy={operation === 'restore'}
              onPress={paywall.startRestore}
            />
          )
        }
      />
      {!isPro && (
        <PaywallNotice {...paywall} limitMessage={params && LIMIT_MESSAGES[params.limit]} />
      )}
      <ScrollContent>
        <ProBenefits />
        {isPro ? (
          <>
            <Card>
              <SummaryRow tone="kept" title="You have Pro. Thank you." subtitle={planDescription} />
            </Card>
            <Button label="Continue" onPress={resumeBlockedAction} />
          </>
        ) : (
          <PlanPicker {...paywall} />
        )}
        <View className="-mb-4 -mt-3 flex-row justify-center gap-2">
          <Button
            variant="text"
            size="small"
            label="Terms"
            onPress={() => navigation.navigate('Legal', { documentId: 'terms' })}
          />
          <Button
            variant="text"
            size="small"
            label="Privacy"
            onPress={() => navigation.navigate('Legal', { documentId: 'privacy' })}
          />
        </View>
      </ScrollContent>
    </Screen>
  );
}
