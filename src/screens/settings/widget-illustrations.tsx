import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Dial } from '../../components/dial';
import { DialReadout } from '../../components/dial-readout';
import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { calculateMilestoneProgress } from '../../models/milestone';
import { useAppSelector } from '../../store/hooks';
import { selectDialFinish } from '../../store/settings/settingsSlice';

function ExampleDial({ size, dayCount }: { size: number; dayCount: number }): ReactElement {
  const finish = useAppSelector(selectDialFinish);
  return (
    <Dial size={size} fraction={calculateMilestoneProgress(dayCount)} finish={finish}>
      <DialReadout dialSize={size} value={String(dayCount)} />
    </Dial>
  );
}

function ExampleQuestion({ text }: { text: string }): ReactElement {
  return (
    <View className="flex-1 justify-center gap-2.5">
      <Text variant="detailStrong" allowFontScaling={false}>
        {text}
      </Text>
      <View className="flex-row gap-1.5">
        <View className="flex-1 items-center rounded-xl bg-primary py-2.5">
          <Text variant="detailStrong" color="onPrimary" allowFontScaling={false}>
            No
          </Text>
        </View>
        <View className="flex-1 items-center rounded-xl bg-raised py-2.5">
          <Text variant="detailStrong" allowFontScaling={false}>
            Yes
          </Text>
        </View>
      </View>
    </View>
  );
}

/** A picture of the Home Screen widgets, in the user's theme and dial finish. */
export function WidgetIllustrations(): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label="A medium and two small widgets, with the question, No, Yes and the run"
      className="rounded-sheet bg-kept-fill p-3"
    >
      <View aria-hidden className="gap-3">
        <View className="flex-row items-center gap-3 rounded-card bg-card p-3">
          <ExampleDial size={110} dayCount={12} />
          <ExampleQuestion text="Did you buy anything unnecessary today?" />
        </View>
        <View className="flex-row gap-3">
          <View className="flex-1 rounded-card bg-card p-3">
            <Text variant="captionStrong" color="accent" allowFontScaling={false}>
              12 day run
            </Text>
            <ExampleQuestion text="Buy anything unnecessary today?" />
          </View>
          <View className="flex-1 items-center justify-center gap-2 rounded-card bg-card p-3">
            <ExampleDial size={98} dayCount={13} />
            <View className="flex-row items-center gap-1">
              <Icon name="checkmark" size={16} color="kept" />
              <Text variant="detailStrong" color="kept" allowFontScaling={false}>
                Kept today
              </Text>
            </View>
          </View>
        </View>
      </View>
    </View>
  );
}
