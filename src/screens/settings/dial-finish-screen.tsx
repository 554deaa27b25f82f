import { clsx } from 'clsx';
import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';

import { ActionBar } from '../../components/action-bar';
import { Button } from '../../components/button';
import { Dial } from '../../components/dial';
import { DialReadout } from '../../components/dial-readout';
import { Icon } from '../../components/icon';
import { ScrollContent, StackScreen } from '../../components/screen';
import { COMPACT_FONT_SCALE, Text } from '../../components/text';
import { showToast } from '../../components/toast';
import { useDialSize } from '../../components/useDialSize';
import { canUseDialFinish } from '../../models/limits';
import { DIAL_FINISHES, type DialFinish } from '../../models/settings';
import type { RouteProps } from '../../navigation/routes';
import { selectIsPro } from '../../store/billing/entitlementSlice';
import { selectStreakSummary } from '../../store/days/daySelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectDialFinish, setDialFinish } from '../../store/settings/settingsSlice';
import { DIAL_FINISH_STYLES } from '../../theme/dialFinishes';

/** A fixed fill, so that the finish shows whatever the current streak is. */
const PREVIEW_FRACTION = 0.85;
const MAX_DIAL_SIZE = 260;
const RESERVED_HEIGHT = 420;

type FinishOptionProps = {
  finish: DialFinish;
  isSelected: boolean;
  isLocked: boolean;
  onPress(): void;
};

function FinishOption({ finish, isSelected, isLocked, onPress }: FinishOptionProps): ReactElement {
  const { label } = DIAL_FINISH_STYLES[finish];
  return (
    <Pressable
      role="radio"
      aria-label={isLocked ? `${label}, Pro` : label}
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx(
        'w-1/3 items-center gap-1 rounded-button border-2 py-2 active:opacity-60',
        isSelected ? 'border-accent' : 'border-card',
      )}
    >
      <Dial size={72} fraction={PREVIEW_FRACTION} finish={finish}>
        {isLocked && <Icon name="lock-closed-outline" size={18} color="muted" />}
        {isSelected && !isLocked && <Icon name="checkmark" size={24} color="text" />}
      </Dial>
      <Text variant="detailStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </Pressable>
  );
}

export function DialFinishScreen({ navigation }: RouteProps<'DialFinish'>): ReactElement {
  const dispatch = useAppDispatch();
  const isPro = useAppSelector(selectIsPro);
  const { currentStreak } = useAppSelector(selectStreakSummary);
  const [selectedFinish, setSelectedFinish] = useState(useAppSelector(selectDialFinish));
  const dialSize = useDialSize(MAX_DIAL_SIZE, RESERVED_HEIGHT);
  const { label } = DIAL_FINISH_STYLES[selectedFinish];

  function applyFinish(): void {
    const result = dispatch(setDialFinish(selectedFinish));
    if (result.ok) {
      showToast(`${label} is on your dial`);
      navigation.goBack();
    } else {
      navigation.navigate('Paywall', { limit: result.reason });
    }
  }

  return (
    <StackScreen title="Dial finish">
      <ScrollContent>
        <View className="grow items-center justify-center gap-3">
          <Dial size={dialSize} fraction={PREVIEW_FRACTION} finish={selectedFinish}>
            <DialReadout dialSize={dialSize} value={String(currentStreak)} unit="day run" />
          </Dial>
          <Text variant="detail" color="muted" className="text-center">
            For Today, the timer and your widgets
          </Text>
        </View>
        <View
          role="radiogroup"
          aria-label="Finishes"
          className="flex-row flex-wrap rounded-card bg-card p-2"
        >
          {DIAL_FINISHES.map((finish) => (
            <FinishOption
              key={finish}
              finish={finish}
              isSelected={finish === selectedFinish}
              isLocked={!canUseDialFinish(finish, isPro)}
              onPress={() => setSelectedFinish(finish)}
            />
          ))}
        </View>
      </ScrollContent>
      <ActionBar>
        <Button
          label={canUseDialFinish(selectedFinish, isPro) ? `Use ${label}` : `Get ${label} with Pro`}
          onPress={applyFinish}
          className="flex-1"
        />
      </ActionBar>
    </StackScreen>
  );
}
