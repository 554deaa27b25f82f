import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/button';
import { Text } from '../../components/text';
import type { FreezeViolation } from '../../models/dayRules';
import { useAppSelector } from '../../store/hooks';
import { selectFormatters } from '../../store/settings/formatSelectors';
import { type DateKey, getMonthKey } from '../../utils/dateKey';
import { VIOLATION_MESSAGES } from './dayText';

/** Says why `date` cannot be frozen. */
export function FreezeHint({
  date,
  violation,
}: {
  date: DateKey;
  violation: FreezeViolation;
}): ReactElement {
  const navigation = useNavigation();
  const { formatMonth } = useAppSelector(selectFormatters);
  return (
    <View className="-mt-1 flex-row items-center pl-1">
      <Text variant="caption" color="muted" className="flex-1">
        {violation === 'freezes'
          ? `You’ve used your freeze for ${formatMonth(getMonthKey(date), 'long')}.`
          : VIOLATION_MESSAGES[violation]}
      </Text>
      {violation === 'freezes' && (
        <Button
          variant="text"
          size="small"
          label="Get more"
          onPress={() => navigation.navigate('Paywall', { limit: 'freezes' })}
          className="-my-2"
        />
      )}
    </View>
  );
}
