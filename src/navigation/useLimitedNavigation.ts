import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { FreeLimit } from '../models/limits';
import type { LimitedRoute } from './routes';

type OpenLimitedRoute = (route: LimitedRoute, limit: FreeLimit, isAllowed: boolean) => void;

/** Returns a function that opens `route`, or the Paywall for `limit` when it is not allowed. */
export function useLimitedNavigation(): OpenLimitedRoute {
  const navigation = useNavigation();
  return useCallback(
    (route, limit, isAllowed) => {
      if (isAllowed) navigation.dispatch(CommonActions.navigate(route.name, route.params));
      else navigation.navigate('Paywall', { limit, nextRoute: route });
    },
    [navigation],
  );
}
