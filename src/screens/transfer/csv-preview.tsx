import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ActionBar } from '../../components/action-bar';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { Chip } from '../../components/chip';
import { ListGroup, SwitchRow } from '../../components/list-group';
import { Notice } from '../../components/notice';
import { SummaryRow } from '../../components/summary-row';
import { Text } from '../../components/text';
import type { ImportPlan } from '../../models/importPlan';
import { selectGetDayStatus } from '../../store/days/daySelectors';
import { selectToday } from '../../store/device/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { selectFormatters } from '../../store/settings/formatSelectors';
import { formatCount } from '../../utils/formatCount';
import { describePlanRow, type PlanRow } from './csvPreviewRows';

const ROW_GROUPS = [
  {
    field: 'newRows',
    label: 'new',
    description: 'Days that you don’t have yet. They will be added.',
  },
  {
    field: 'identicalRows',
    label: 'identical',
    description: 'Days that already match your record.',
  },
  {
    field: 'conflictingRows',
    label: 'conflicting',
    description: 'Days that you answered differently here.',
  },
  {
    field: 'rejectedRows',
    label: 'rejected',
    description: 'Rows that can’t be used. They will be left out.',
  },
] as const;

type CsvPreviewProps = {
  plan: ImportPlan;
  onImport(overwriteConflicts: boolean): void;
  onCancel(): void;
};

export function CsvPreview({ plan, onImport, onCancel }: CsvPreviewProps): ReactElement {
  const formatters = useAppSelector(selectFormatters);
  const getDayStatus = useAppSelector(selectGetDayStatus);
  const [group, setGroup] = useState(
    ROW_GROUPS.find(({ field }) => plan[field].length > 0) ?? ROW_GROUPS[0],
  );
  const [overwriteConflicts, setOverwriteConflicts] = useState(false);
  const today = useAppSelector(selectToday);
  const futureRow = plan.newRows.find(({ row }) => row.date > today);
  const conflictCount = plan.conflictingRows.length;
  const writeCount = plan.newRows.length + (overwriteConflicts ? conflictCount : 0);

  const header = (
    <View className="gap-2 px-4 pb-3">
      {plan.ignoredColumnNames.length > 0 && (
        <Notice message={`These columns aren’t imported: ${plan.ignoredColumnNames.join(', ')}.`} />
      )}
      {futureRow && (
        <Notice
          message={`Line ${futureRow.lineNumber} is dated after today. Such days count once their date arrives.`}
        />
      )}
      {conflictCount > 0 && (
        <ListGroup
          footer={
            overwriteConflicts
              ? 'The file’s answers will replace yours.'
              : 'Your own answers stay as they are.'
          }
        >
          <SwitchRow
            icon="swap-horizontal-outline"
            label={`Replace ${formatCount(conflictCount, 'conflicting day')}`}
            value={overwriteConflicts}
            onChange={setOverwriteConflicts}
          />
        </ListGroup>
      )}
      <View role="radiogroup" aria-label="Rows to show" className="flex-row flex-wrap gap-x-1.5">
        {ROW_GROUPS.map((option) => (
          <Chip
            key={option.field}
            role="radio"
            label={`${plan[option.field].length} ${option.label}`}
            isSelected={option === group}
            onPress={() => setGroup(option)}
          />
        ))}
      </View>
      <Text variant="detail" color="muted" className="px-1">
        {plan[group.field].length > 0 ? group.description : `The file has no ${group.label} rows.`}
      </Text>
    </View>
  );

  return (
    <>
      <FlashList<PlanRow>
        data={plan[group.field]}
        ListHeaderComponent={header}
        renderItem={({ item }) => (
          <Card className="mx-4 mb-3">
            <SummaryRow
              {...describePlanRow(item, formatters, (date) => getDayStatus(date) === 'locked')}
            />
          </Card>
        )}
      />
      <ActionBar>
        <Button variant="secondary" label="Not now" onPress={onCancel} className="grow" />
        <Button
          label={writeCount > 0 ? `Import ${formatCount(writeCount, 'day')}` : 'Nothing to import'}
          isDisabled={writeCount === 0}
          onPress={() => onImport(overwriteConflicts)}
          className="shrink grow"
        />
      </ActionBar>
    </>
  );
}
