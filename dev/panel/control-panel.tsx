import { type ReactElement, useEffect, useReducer, useState } from 'react';

import { IconButton } from '../../src/components/icon-button';
import { ScreenHeader, ScrollContent } from '../../src/components/screen';
import { SegmentedSwitch } from '../../src/components/segmented-switch';
import { WidgetPreviews } from '../widgets/widget-previews';
import { DeviceControls, type DeviceControlsProps } from './device-controls';
import { PendingNotifications } from './pending-notifications';

const TAB_LABELS = { device: 'Device', notifications: 'Notifications', widgets: 'Widgets' };
const POLL_INTERVAL_MS = 300;

export function ControlPanel({
  services,
  onRestart,
  onClose,
}: DeviceControlsProps & { onClose?(): void }): ReactElement {
  const [tab, setTab] = useState<keyof typeof TAB_LABELS>('device');

  // The stand-ins are plain objects without change events, so the panel polls them.
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const intervalId = setInterval(forceRender, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  function openUrl(url: string): void {
    onClose?.();
    services.system.emitUrl(url);
  }

  return (
    <>
      <ScreenHeader
        title="Control panel"
        trailing={onClose && <IconButton icon="close" label="Hide panel" onPress={onClose} />}
      />
      <SegmentedSwitch labels={TAB_LABELS} value={tab} onChange={setTab} />
      <ScrollContent>
        {tab === 'device' && <DeviceControls services={services} onRestart={onRestart} />}
        {tab === 'notifications' && (
          <PendingNotifications services={services} onOpenApp={onClose} />
        )}
        {tab === 'widgets' && <WidgetPreviews widgets={services.widgets} onOpenUrl={openUrl} />}
      </ScrollContent>
    </>
  );
}
