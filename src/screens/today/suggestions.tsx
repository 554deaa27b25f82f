import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/button';
import { Card } from '../../components/card';
import type { IconName } from '../../components/icon';
import { SummaryRow } from '../../components/summary-row';
import { selectIsPro } from '../../store/billing/entitlementSlice';
import { selectDayRecord } from '../../store/days/daySelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings, settingsChanged } from '../../store/settings/settingsSlice';
import { dismissBackupPrompt, selectIsBackupDue } from '../../store/transfer/backupPrompt';
import type { DateKey } from '../../utils/dateKey';
import { useBackupExport } from '../transfer/useFileExport';

type SuggestionCardProps = {
  icon: IconName;
  title: string;
  subtitle: string;
  acceptLabel: string;
  onAccept(): void;
  onDismiss(): void;
};

function SuggestionCard({
  acceptLabel,
  onAccept,
  onDismiss,
  ...rowProps
}: SuggestionCardProps): ReactElement {
  return (
    <Card className="gap-3">
      <SummaryRow tone="kept" {...rowProps} />
      <View className="flex-row gap-2.5">
        <Button
          variant="outline"
          size="small"
          label="Not now"
          onPress={onDismiss}
          className="flex-1"
        />
        <Button size="small" label={acceptLabel} onPress={onAccept} className="flex-1" />
      </View>
    </Card>
  );
}

/** Shows at most one dismissible card, and only once `date` is answered. */
export function Suggestions({ date }: { date: DateKey }): ReactElement | null {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isBackupDue = useAppSelector(selectIsBackupDue);
  const { isWidgetHintDismissed, isProLapseNoticeDue } = useAppSelector(selectSettings);
  const record = useAppSelector((state) => selectDayRecord(state, date));
  const isPro = useAppSelector(selectIsPro);
  const { startExport } = useBackupExport();

  function dismissWidgetHint(): void {
    dispatch(settingsChanged({ isWidgetHintDismissed: true }));
  }

  function openWidgetGuide(): void {
    dismissWidgetHint();
    navigation.navigate('WidgetGuide');
  }

  if (!record) return null;
  if (isProLapseNoticeDue && !isPro) {
    return (
      <SuggestionCard
        icon="sparkles-outline"
        title="Pro has ended"
        subtitle="Everything you recorded is still here."
        acceptLabel="See Pro"
        onAccept={() => navigation.navigate('Paywall')}
        onDismiss={() => dispatch(settingsChanged({ isProLapseNoticeDue: false }))}
      />
    );
  }
  if (isBackupDue) {
    return (
      <SuggestionCard
        icon="archive-outline"
        title="Time for a backup"
        subtitle="Your record is only on this phone. A backup carries it to the next one."
        acceptLabel="Back up"
        onAccept={startExport}
        onDismiss={() => dispatch(dismissBackupPrompt())}
      />
    );
  }
  if (isWidgetHintDismissed || record.source === 'widget') return null;
  return (
    <SuggestionCard
      icon="apps-outline"
      title="Answer from your Home Screen"
      subtitle="A widget takes your No or Yes without opening the app."
      acceptLabel="Show me"
      onAccept={openWidgetGuide}
      onDismiss={dismissWidgetHint}
    />
  );
}
