import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { Button } from '../../components/button';
import { ListGroup } from '../../components/list-group';
import { ScrollScreen } from '../../components/screen';
import { Text } from '../../components/text';
import { showToast } from '../../components/toast';
import { useServices } from '../../services/servicesContext';
import type { WidgetSize } from '../../widgets/widgetBridge';
import { WidgetIllustrations } from './widget-illustrations';

const IOS_GUIDES = {
  'On the Home Screen': [
    'Touch and hold an empty spot until the apps jiggle.',
    'Tap Edit or +, then Add Widget.',
    'Search for Unspent and pick a size.',
  ],
  'On the Lock Screen': [
    'Touch and hold the Lock Screen, then tap Customise.',
    'Tap above or below the clock and pick Unspent.',
  ],
};
const ANDROID_GUIDES = {
  'On the Home Screen': [
    'Touch and hold an empty spot.',
    'Tap Widgets and find Unspent.',
    'Drag a size into place. You can resize it afterwards.',
  ],
};

export function WidgetGuideScreen(): ReactElement {
  const { widgets } = useServices();
  const guides = Platform.OS === 'android' ? ANDROID_GUIDES : IOS_GUIDES;

  async function pinWidget(size: WidgetSize): Promise<void> {
    if (!(await widgets.requestPin?.(size))) showToast('This Home Screen needs the steps below.');
  }

  return (
    <ScrollScreen title="Add a widget">
      <WidgetIllustrations />
      <Text variant="detail" color="muted" className="px-1">
        Tap No or Yes on the widget and the day is recorded, without opening the app. Every widget
        is free.
      </Text>
      {widgets.requestPin && (
        <View className="flex-row gap-2.5">
          <Button
            variant="secondary"
            label="Add small"
            onPress={() => pinWidget('small')}
            className="flex-1"
          />
          <Button label="Add medium" onPress={() => pinWidget('medium')} className="flex-1" />
        </View>
      )}
      {Object.entries(guides).map(([title, steps]) => (
        <ListGroup key={title} title={title}>
          {steps.map((step, index) => (
            <View key={step} className="flex-row items-center gap-3 px-4 py-3">
              <View className="h-7 w-7 items-center justify-center rounded-full bg-kept-fill">
                <Text variant="detailStrong" color="kept" allowFontScaling={false}>
                  {index + 1}
                </Text>
              </View>
              <Text className="flex-1">{step}</Text>
            </View>
          ))}
        </ListGroup>
      ))}
    </ScrollScreen>
  );
}
