import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { AmountField } from '../../../components/amount-field';
import { ChipGroup } from '../../../components/chip';
import { FormSheet } from '../../../components/form-sheet';
import { PickerRow } from '../../../components/picker-row';
import { TextField } from '../../../components/text-field';
import { showToast } from '../../../components/toast';
import {
  type ChallengeFields,
  createChallengeFormSchema,
  toChallengeFormValues,
} from '../../../models/challengeForm';
import {
  CHALLENGE_PRESETS,
  type ChallengePreset,
  getPresetPeriod,
} from '../../../models/challengeProgress';
import type { RouteProps } from '../../../navigation/routes';
import { useServices } from '../../../services/servicesContext';
import { saveChallenge, selectChallenges } from '../../../store/challenges/challengesSlice';
import { selectToday } from '../../../store/device/deviceSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectAmountFormat, selectFormatters } from '../../../store/settings/formatSelectors';
import { selectCurrency } from '../../../store/settings/settingsSlice';
import { getMonthKey } from '../../../utils/dateKey';

const PRESET_LABELS: Record<ChallengePreset, string> = {
  week: 'A week',
  month: 'This month',
  year: 'A year',
};

const EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

export function ChallengeEditorSheet({
  navigation,
  route,
}: RouteProps<'ChallengeEditor'>): ReactElement {
  const dispatch = useAppDispatch();
  const { DateTimePicker } = useServices();
  const { formatDate, formatMonth } = useAppSelector(selectFormatters);
  const amountFormat = useAppSelector(selectAmountFormat);
  const currency = useAppSelector(selectCurrency);
  const today = useAppSelector(selectToday);
  const challenge = useAppSelector(selectChallenges).find(({ id }) => id === route.params?.id);
  const presetNames = {
    week: 'No-buy week',
    month: `No-buy ${formatMonth(getMonthKey(today), 'long')}`,
    year: 'No-buy year',
  };

  const form = useForm({
    defaultValues: toChallengeFormValues(
      challenge ?? { name: presetNames.week, ...getPresetPeriod('week', today) },
      amountFormat,
    ),
    resolver: zodResolver(createChallengeFormSchema(amountFormat, challenge?.targetSaving)),
  });
  const { control, getValues, setValue } = form;
  const [startDate, lengthText] = useWatch({ control, name: ['startDate', 'lengthDays'] });
  const matchingPreset = CHALLENGE_PRESETS.find((preset) => {
    const period = getPresetPeriod(preset, today);
    return period.startDate === startDate && String(period.lengthDays) === lengthText;
  });

  function applyPreset(preset: ChallengePreset): void {
    const period = getPresetPeriod(preset, today);
    const hasCustomName = !['', ...Object.values(presetNames)].includes(getValues('name'));
    if (!hasCustomName) setValue('name', presetNames[preset], EDIT_OPTIONS);
    setValue('startDate', period.startDate, EDIT_OPTIONS);
    setValue('lengthDays', String(period.lengthDays), EDIT_OPTIONS);
  }

  function handleSave(fields: ChallengeFields): boolean {
    const result = dispatch(saveChallenge(challenge, fields));
    if (result.ok) showToast('Challenge saved');
    else navigation.navigate('Paywall', { limit: result.reason });
    return result.ok;
  }

  return (
    <FormSheet
      title={challenge ? 'Edit challenge' : 'New challenge'}
      form={form}
      onSave={handleSave}
    >
      {!challenge && (
        <ChipGroup
          name="Starting points"
          labels={PRESET_LABELS}
          value={matchingPreset}
          onChange={applyPreset}
        />
      )}
      <TextField control={control} name="name" label="Name" />
      <PickerRow label="Starts">
        <DateTimePicker
          mode="date"
          label="Start date"
          value={startDate}
          formattedValue={formatDate(startDate, 'weekdayShort')}
          onChange={(date) => setValue('startDate', date, EDIT_OPTIONS)}
        />
      </PickerRow>
      <TextField control={control} name="lengthDays" label="Length in days" inputMode="numeric" />
      <AmountField
        control={control}
        name="targetSaving"
        label="Target saving"
        currency={currency}
      />
      <TextField
        control={control}
        name="targetNoSpendDays"
        label="Target no-spend days"
        placeholder="Optional, for a low-buy challenge"
        inputMode="numeric"
      />
    </FormSheet>
  );
}
