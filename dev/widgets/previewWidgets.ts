import type { WidgetSnapshot } from '../../src/models/widgetSnapshot';
import type { ClockService } from '../../src/services/clock/clockService';
import { createIosWidgetBridge } from '../../src/widgets/ios/iosWidgetBridge';
import type { IosWidgetProps } from '../../src/widgets/ios/iosWidgetProps';
import type { WidgetBridge } from '../../src/widgets/widgetBridge';
import { createEmitter } from '../emitter';

type PreviewState = { iosProps: Partial<IosWidgetProps>; androidSnapshot?: WidgetSnapshot };

export type PreviewWidgets = WidgetBridge & {
  clock: ClockService;
  getState(): PreviewState;
  subscribe(listener: () => void): () => void;
  /** Merges the result of a press into the timeline entry, as the iOS extension does. */
  mergeIosProps(props: Partial<IosWidgetProps>): void;
};

/** The real iOS bridge over a timeline in memory. The Android previews draw what it publishes. */
export function createPreviewWidgets(clock: ClockService): PreviewWidgets {
  const changeEmitter = createEmitter();
  let state: PreviewState = { iosProps: {} };

  function setState(nextState: PreviewState): void {
    state = nextState;
    changeEmitter.emit();
  }

  return {
    ...createIosWidgetBridge({
      getTimeline: async () => [{ date: new Date(clock.getNow()), props: state.iosProps }],
      updateSnapshot: (iosProps) => setState({ iosProps, androidSnapshot: iosProps.snapshot }),
    }),
    clock,
    getState: () => state,
    subscribe: changeEmitter.addListener,
    mergeIosProps: (props) => setState({ ...state, iosProps: { ...state.iosProps, ...props } }),
  };
}
