import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { Pressable, TextInput, View } from 'react-native';

import { EmptyState } from '../../components/empty-state';
import { Icon } from '../../components/icon';
import { StackScreen } from '../../components/screen';
import { Text } from '../../components/text';
import { showToast } from '../../components/toast';
import type { RouteProps } from '../../navigation/routes';
import { selectRegion } from '../../store/device/deviceSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectCurrency, settingsChanged } from '../../store/settings/settingsSlice';
import { useColors } from '../../theme/useColors';
// ISO 4217 codes with their English names from Unicode CLDR. Hermes has no Intl.DisplayNames.
import currencyNames from './currencyNames.json';

const CURRENCY_NAMES: Partial<Record<string, string>> = currencyNames;
const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD'];

type CurrencyRowProps = { code: string; isSelected: boolean; onPress(): void };

function CurrencyRow({ code, isSelected, onPress }: CurrencyRowProps): ReactElement {
  const name = CURRENCY_NAMES[code] ?? code;
  return (
    <Pressable
      role="radio"
      aria-label={`${name}, ${code}`}
      aria-checked={isSelected}
      onPress={onPress}
      className="mx-4 mb-1.5 min-h-[52px] flex-row items-center gap-3 rounded-button bg-card px-4 py-2 active:opacity-60"
    >
      <Text variant="detailStrong" color={isSelected ? 'accent' : 'muted'} className="min-w-10">
        {code}
      </Text>
      <Text className="flex-1">{name}</Text>
      {isSelected && <Icon name="checkmark-circle" />}
    </Pressable>
  );
}

export function CurrencyScreen({ navigation }: RouteProps<'Currency'>): ReactElement {
  const dispatch = useAppDispatch();
  const colors = useColors();
  const currency = useAppSelector(selectCurrency);
  const region = useAppSelector(selectRegion);
  const [query, setQuery] = useState('');
  const codes = [
    ...new Set([currency, region.currency, ...COMMON_CURRENCIES, ...Object.keys(CURRENCY_NAMES)]),
  ].filter((code) =>
    `${code} ${CURRENCY_NAMES[code] ?? ''}`.toLowerCase().includes(query.trim().toLowerCase()),
  );

  function chooseCurrency(code: string): void {
    dispatch(settingsChanged({ currency: code }));
    showToast(`Amounts now show in ${code}`);
    navigation.goBack();
  }

  return (
    <StackScreen title="Currency">
      <View className="gap-2 px-4 pb-3">
        <TextInput
          aria-label="Search currencies"
          placeholder="Search by name or code"
          placeholderTextColor={colors.muted}
          autoCorrect={false}
          returnKeyType="search"
          value={query}
          onChangeText={setQuery}
          className="min-h-12 rounded-field bg-raised px-4 font-regular text-[16px] text-text"
        />
        <Text variant="caption" color="muted" className="px-1">
          Changing the currency only relabels your amounts. Nothing is converted or rounded.
        </Text>
      </View>
      <FlashList
        data={codes}
        keyExtractor={(code) => code}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <CurrencyRow
            code={item}
            isSelected={item === currency}
            onPress={() => chooseCurrency(item)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title="No match"
            message="Try a name like Euro or a code like EUR."
          />
        }
      />
    </StackScreen>
  );
}
