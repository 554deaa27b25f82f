import type { WidgetEnvironment, WidgetFamily } from 'expo-widgets';

import type { ClockService } from '../../src/services/clock/clockService';
import { createIosWidgetBridge } from '../../src/widgets/ios/iosWidgetBridge';
import type { IosWidgetProps } from '../../src/widgets/ios/iosWidgetProps';
import type { WidgetSize } from '../../src/widgets/widgetBridge';
import { loadIosWidgetRuntime } from './iosWidgetRuntime';
import type { WidgetHost, WidgetView } from './widgetHost';

type Modifier = { $type: string; label?: string; url?: string; style?: { dash?: number[] } };
type IosNode = {
  type: string;
  props: { children?: unknown; modifiers?: Modifier[] } & Partial<
    Record<'text' | 'title' | 'target' | 'systemName' | 'systemImage', string>
  >;
};
type EntryEnvironment = Partial<WidgetEnvironment> & { timestamp?: number };

type IosWidgetHost = WidgetHost & {
  getProps(): Partial<IosWidgetProps>;
  render(family: WidgetFamily, overrides?: EntryEnvironment): WidgetView & { nodes: IosNode[] };
};

function findModifier(node: IosNode, type: string) {
  return node.props.modifiers?.find(({ $type }) => $type === type);
}

function listVisibleNodes(node: IosNode): IosNode[] {
  if (findModifier(node, 'hidden')) return [];
  const children = [node.props.children].flat().filter(Boolean) as IosNode[];
  return [node, ...children.flatMap(listVisibleNodes)];
}

function listTexts(node: IosNode) {
  return listVisibleNodes(node).flatMap(({ props }) => props.text ?? props.title ?? []);
}

/** Copies `props` as UserDefaults does, which raises an exception for a nil value. */
function copyAsPropertyList(props: Partial<IosWidgetProps>): Partial<IosWidgetProps> {
  const serializedProps = JSON.stringify(props, (key, value) => {
    if (value === null || value === undefined) throw new Error(`Property "${key}" is ${value}`);
    return value;
  });
  return JSON.parse(serializedProps);
}

export function createIosWidgetHost(clock: ClockService): IosWidgetHost {
  const runtime = loadIosWidgetRuntime(clock);
  let storedProps: Partial<IosWidgetProps> = {};

  const render: IosWidgetHost['render'] = (widgetFamily, overrides) => {
    const environment = { widgetFamily, timestamp: clock.getNow(), ...overrides };
    const root: IosNode = runtime.render(storedProps, environment);
    const nodes = listVisibleNodes(root);
    return {
      nodes,
      texts: listTexts(root),
      accessibilityLabels: nodes.flatMap(
        (node) => findModifier(node, 'accessibilityLabel')?.label ?? [],
      ),
      url: findModifier(root, 'widgetURL')?.url,
      serializedTree: JSON.stringify(root),
      async press(label) {
        const button = nodes.find((node) => node.type === 'Button' && listTexts(node)[0] === label);
        if (!button) throw new Error(`${widgetFamily} has no button with label=${label}`);
        const { target } = button.props;
        const changedProps = runtime.handlePress(storedProps, { ...environment, target });
        storedProps = copyAsPropertyList({ ...storedProps, ...changedProps });
      },
    };
  };

  const getView = (size: WidgetSize = 'medium') =>
    render(size === 'small' ? 'systemSmall' : 'systemMedium');

  return {
    bridge: createIosWidgetBridge({
      getTimeline: async () => [{ date: new Date(clock.getNow()), props: storedProps }],
      updateSnapshot(props) {
        storedProps = copyAsPropertyList(props);
      },
    }),
    registerTask: () => undefined,
    reload: async (size) => getView(size),
    getView,
    getProps: () => storedProps,
    render,
  };
}
