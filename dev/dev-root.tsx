import { clsx } from 'clsx';
import { type ReactElement, useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Provider } from 'react-redux';

import { App } from '../src/app';
import { type DevSession, startDevSession } from './devSession';
import { ControlPanel } from './panel/control-panel';
import { usePanelOverlay } from './panel/usePanelOverlay';
import type { ScenarioName } from './scenarios';

const MIN_SIDE_BY_SIDE_WIDTH = 840;

export function DevRoot({
  initialScenarioName,
}: {
  initialScenarioName?: ScenarioName;
}): ReactElement | null {
  const [session, setSession] = useState<DevSession>();
  const isWide = useWindowDimensions().width >= MIN_SIDE_BY_SIDE_WIDTH;
  const { isOverlayOpen, closeOverlay } = usePanelOverlay();

  useEffect(() => {
    void startDevSession(initialScenarioName).then(setSession);
  }, [initialScenarioName]);

  if (!session) return null;

  function restartApp(scenarioName?: ScenarioName): void {
    closeOverlay();
    void startDevSession(scenarioName).then(setSession);
  }

  return (
    <View
      key={session.id}
      className={clsx('flex-1 bg-raised', isWide && 'flex-row items-center justify-center gap-6')}
    >
      <View
        className={clsx(
          'overflow-hidden bg-background',
          isWide ? 'h-full max-h-[844px] w-[390px] rounded-sheet' : 'flex-1',
        )}
      >
        <App store={session.store} services={session.services} />
      </View>
      {(isWide || isOverlayOpen) && (
        <View
          className={clsx(
            'overflow-hidden bg-background',
            isWide ? 'h-full max-h-[844px] w-[400px] rounded-sheet' : 'absolute inset-0 py-10',
          )}
        >
          <Provider store={session.store}>
            <ControlPanel
              services={session.services}
              onRestart={restartApp}
              onClose={isWide ? undefined : closeOverlay}
            />
          </Provider>
        </View>
      )}
    </View>
  );
}
