import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/card';
import { Dial } from '../../components/dial';
import { Headline } from '../../components/headline';
import { Icon } from '../../components/icon';
import { SummaryRow } from '../../components/summary-row';
import { useDialSize } from '../../components/useDialSize';
import { useIsShortScreen } from '../../components/useIsShortScreen';

const MAX_DIAL_SIZE = 216;
const RESERVED_HEIGHT = 520;

export function WelcomeStep(): ReactElement {
  const dialSize = useDialSize(MAX_DIAL_SIZE, RESERVED_HEIGHT);
  const isShortScreen = useIsShortScreen();
  return (
    <View className="grow justify-center gap-5">
      {!isShortScreen && (
        <View className="items-center">
          <Dial size={dialSize} fraction={0.8} finish="cobalt">
            <Icon name="checkmark" size={dialSize * 0.38} />
          </Dial>
        </View>
      )}
      <Headline
        variant="display"
        title="One question a night"
        message="Did you buy anything unnecessary? Tap No or Yes, and watch your run grow."
      />
      <Card className="gap-4">
        <SummaryRow
          tone="essentials"
          title="Essentials never break a run"
          subtitle="Rent, bills, transport and groceries"
        />
        <SummaryRow
          tone="frozen"
          icon="hand-left-outline"
          title="Help when an urge comes"
          subtitle="A timer, a checklist, a waiting list"
        />
        <SummaryRow
          tone="kept"
          icon="lock-closed-outline"
          title="Stays on your phone"
          subtitle="No account, no bank, no tracking"
        />
      </Card>
    </View>
  );
}
