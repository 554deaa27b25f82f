import { AppRegistry } from 'react-native';

import {
  createDeviceWidgetBridge,
  registerWidgetTask,
} from '../../src/widgets/deviceWidgetBridge.android';
import type { WidgetSize } from '../../src/widgets/widgetBridge';
import WIDGET_NAMES from '../../src/widgets/widgetNames.json';
import type { WidgetHost, WidgetView } from './widgetHost';

type AndroidNode = {
  props: {
    text?: string;
    fontFamily?: string;
    accessibilityLabel?: string;
    clickAction?: string;
    clickActionData?: { uri?: string };
  };
  children: AndroidNode[];
};

type AndroidWidgetHost = WidgetHost & {
  runTask(size: WidgetSize, taskData: object): Promise<void>;
  requestPinWidget: jest.Mock;
};

jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({ AndroidWidget: {} }));

function listNodes(node: AndroidNode): AndroidNode[] {
  return [node, ...node.children.flatMap(listNodes)];
}

function listTexts(node: AndroidNode) {
  return listNodes(node)
    .filter(({ props }) => props.fontFamily !== 'Ionicons')
    .flatMap(({ props }) => props.text || []);
}

function getWidgetInfo(widgetName: string) {
  const width = widgetName === WIDGET_NAMES.android.small ? 158 : 338;
  return { widgetName, widgetId: 1, width, height: 180 };
}

export function createAndroidWidgetHost(): AndroidWidgetHost {
  const drawnTrees = new Map<string, AndroidNode>();
  const requestPinWidget = jest.fn(async () => true);
  let headlessTask: (taskData: object) => Promise<void>;

  Object.assign(
    jest.requireMock('react-native-android-widget/lib/commonjs/AndroidWidget').AndroidWidget,
    {
      getWidgetInfo: async (widgetName: string) => [getWidgetInfo(widgetName)],
      drawWidgetById: (trees: { light: AndroidNode }, widgetName: string) =>
        drawnTrees.set(widgetName, trees.light),
      requestPinWidget,
    },
  );

  function runTask(size: WidgetSize, taskData: object) {
    return headlessTask({ ...getWidgetInfo(WIDGET_NAMES.android[size]), ...taskData });
  }

  function getView(size: WidgetSize = 'medium'): WidgetView {
    const root = drawnTrees.get(WIDGET_NAMES.android[size]);
    if (!root) throw new Error(`No widget with size=${size} has been drawn`);
    const nodes = listNodes(root);
    return {
      texts: listTexts(root),
      accessibilityLabels: nodes.flatMap(({ props }) => props.accessibilityLabel ?? []),
      url: root.props.clickActionData?.uri,
      serializedTree: JSON.stringify(root),
      async press(label) {
        const button = nodes.find((node) => node.props.clickAction && listTexts(node)[0] === label);
        if (!button) throw new Error(`The ${size} widget has no button with label=${label}`);
        await runTask(size, {
          widgetAction: 'WIDGET_CLICK',
          clickAction: button.props.clickAction,
          clickActionData: JSON.stringify(button.props.clickActionData),
        });
      },
    };
  }

  return {
    bridge: createDeviceWidgetBridge(),
    registerTask(callbacks) {
      jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementationOnce((_key, getTask) => {
        headlessTask = getTask();
      });
      registerWidgetTask(callbacks);
    },
    async reload(size = 'medium') {
      await runTask(size, { widgetAction: 'WIDGET_UPDATE' });
      return getView(size);
    },
    getView,
    runTask,
    requestPinWidget,
  };
}
