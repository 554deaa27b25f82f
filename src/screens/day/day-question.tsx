import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/button';
import { Text } from '../../components/text';
import type { AnsweredState } from '../../models/dayRecord';
import { selectCanFreezeDate } from '../../store/days/daySelectors';
import { selectToday } from '../../store/device/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { selectFormatters } from '../../store/settings/formatSelectors';
import { DAY_STATE_STYLES } from '../../theme/dayStateStyles';
import { type DateKey, getWeekday } from '../../utils/dateKey';

type DayQuestionProps = { date: DateKey; onAnswer(state: AnsweredState): void };

export function DayQuestion({ date, onAnswer }: DayQuestionProps): ReactElement {
  const { formatWeekday } = useAppSelector(selectFormatters);
  const today = useAppSelector(selectToday);
  const canFreeze = useAppSelector((state) => selectCanFreezeDate(state, date));
  const dayPhrase = date === today ? 'today' : `on ${formatWeekday(getWeekday(date), 'long')}`;
  return (
    <View className="gap-2.5">
      <Text role="heading" variant="title" className="mb-0.5 max-w-[270px] self-center text-center">
        Did you buy anything unnecessary {dayPhrase}?
      </Text>
      <View className="flex-row gap-2.5">
        <Button label="No" onPress={() => onAnswer('kept')} className="flex-1" />
        <Button
          variant="secondary"
          label="Yes"
          onPress={() => onAnswer('spent')}
          className="flex-1"
        />
      </View>
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          variant="outline"
          size="small"
          label="Essentials only"
          icon={DAY_STATE_STYLES.essentials.icon}
          iconColor="essentials"
          onPress={() => onAnswer('essentials')}
          className="min-w-[42%] grow"
        />
        {canFreeze && (
          <Button
            variant="outline"
            size="small"
            label="Use freeze"
            icon={DAY_STATE_STYLES.frozen.icon}
            iconColor="frozen"
            onPress={() => onAnswer('frozen')}
            className="min-w-[42%] grow"
          />
        )}
      </View>
    </View>
  );
}
