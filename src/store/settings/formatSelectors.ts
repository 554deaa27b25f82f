import { createSelector } from '@reduxjs/toolkit';

import type { AmountFormat } from '../../models/amount';
import { getYearKey } from '../../utils/dateKey';
import { createFormatters, getFractionDigitCount } from '../../utils/formatters';
import { selectRegion, selectToday } from '../device/deviceSlice';
import type { RootState } from '../types';
import { selectCurrency } from './settingsSlice';

export const selectFormatters = createSelector(
  [selectRegion, selectCurrency, (state: RootState) => getYearKey(selectToday(state))],
  createFormatters,
);

export const selectAmountFormat = createSelector(
  [selectRegion, selectCurrency],
  ({ decimalSeparator }, currency): AmountFormat => ({
    decimalSeparator,
    fractionDigitCount: getFractionDigitCount(currency),
  }),
);
