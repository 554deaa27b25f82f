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
import { useIsShortScreen } from '../../components/useIsShortScreen';
import type { RouteProps } from '../../navigation/routes';
import { selectBillingOperation } from '../../store/billing/billingOperationSlice';
import { selectIsPro } from '../../store/billing/entitlementSlice';
import { useAppSelector } from '../../store/hooks';
import { BILLING_MESSAGES, LIMIT_MESSAGES, selectPlanDescription } from './billingText';
import { PlanPicker } from './plan-picker';
import { ProBenefits, ProHeading } from './pro-benefits';
import { PurchaseAction } from './purchase-action';
import { usePaywall } from './usePaywall';

export function PaywallScreen({
  navigation,
  route: { params },
}: RouteProps<'Paywall'>): ReactElement {
  const isPro = useAppSelector(selectIsPro);
  const planDescription = useAppSelector(selectPlanDescription);
  const operation = useAppSelector(selectBillingOperation);
  const isShortScreen = useIsShortScreen();
  const limit = isPro ? undefined : params?.limit;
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
      <ScrollContent>
        {limit && <Notice icon="lock-closed-outline" message={LIMIT_MESSAGES[limit]} />}
        <View className="grow justify-center gap-2.5">
          <ProHeading hasDial={!isShortScreen && !(limit && paywall.outcome)} />
          {!isShortScreen && <ProBenefits />}
        </View>
        {isPro ? (
          <Card>
            <SummaryRow tone="kept" title="You have Pro. Thank you." subtitle={planDescription} />
          </Card>
        ) : (
          <PlanPicker {...paywall} />
        )}
        {isShortScreen && <ProBenefits />}
      </ScrollContent>
      <View className="-mt-2 bg-background px-4 pt-2">
        {isPro ? (
          <Button label="Continue" onPress={resumeBlockedAction} />
        ) : (
          <PurchaseAction {...paywall} />
        )}
        <View className="flex-row justify-center gap-2">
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
      </View>
    </Screen>
  );
}
