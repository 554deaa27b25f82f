import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup, ListRow } from '../../components/list-group';
import { showToast } from '../../components/toast';
import { selectBillingOperation } from '../../store/billing/billingOperationSlice';
import {
  type BillingOutcome,
  openSubscriptionManagement,
  restorePurchases,
} from '../../store/billing/billingThunks';
import { selectIsPro } from '../../store/billing/entitlementSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { BILLING_MESSAGES, selectPlanDescription } from '../paywall/billingText';

function reportOutcome(outcome: BillingOutcome | undefined): void {
  const message = outcome && BILLING_MESSAGES[outcome];
  if (message) showToast(message);
}

export function PlanSection(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isPro = useAppSelector(selectIsPro);
  const planDescription = useAppSelector(selectPlanDescription);
  const operation = useAppSelector(selectBillingOperation);
  return (
    <ListGroup title={planDescription}>
      {!isPro && (
        <ListRow
          icon="sparkles-outline"
          label="Get Unspent Pro"
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      <ListRow
        icon="card-outline"
        label="Manage subscription"
        onPress={() => dispatch(openSubscriptionManagement()).then(reportOutcome)}
      />
      <ListRow
        icon="refresh-outline"
        label="Restore purchases"
        isBusy={operation === 'restore'}
        onPress={() => dispatch(restorePurchases()).then(reportOutcome)}
      />
    </ListGroup>
  );
}
