import { type ReactElement, useState } from 'react';

import { Button } from '../../components/button';
import { Sheet } from '../../components/sheet';
import { SummaryRow } from '../../components/summary-row';
import type { RouteProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectFormatters } from '../../store/settings/formatSelectors';
import { CategoryChips } from './category-chips';
import { useDayActions } from './useDayActions';

export function EssentialsPickerSheet({
  navigation,
  route,
}: RouteProps<'EssentialsPicker'>): ReactElement {
  const { date } = route.params;
  const { formatDate } = useAppSelector(selectFormatters);
  const { saveDay } = useDayActions();
  const [categoryIds, setCategoryIds] = useState<string[]>([]);

  function saveEssentials(): void {
    if (navigation.isFocused() && saveDay({ date, state: 'essentials', categoryIds }))
      navigation.goBack();
  }

  return (
    <Sheet title="Essentials only" footer={<Button label="Save" onPress={saveEssentials} />}>
      <SummaryRow
        tone="essentials"
        title={formatDate(date, 'full')}
        subtitle="Essentials never break a run."
      />
      <CategoryChips selectedIds={categoryIds} onChange={setCategoryIds} />
    </Sheet>
  );
}
