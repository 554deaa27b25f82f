import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { SegmentedSwitch } from '../../components/segmented-switch';
import type { TabParamList, UrgeTool } from '../../navigation/routes';
import { TabScreen } from '../../navigation/tab-screen';
import { ChecklistView } from './checklist/checklist-view';
import { TimerView } from './timer/timer-view';
import { WaitingView } from './waiting/waiting-view';

const TOOL_LABELS: Record<UrgeTool, string> = {
  timer: 'Timer',
  checklist: 'Checklist',
  waiting: 'Waiting',
};

export function UrgesScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Urges'>): ReactElement {
  const tool = route.params?.tool ?? 'timer';
  const showTool = (nextTool: UrgeTool): void => navigation.setParams({ tool: nextTool });
  return (
    <TabScreen title="Urges">
      <SegmentedSwitch labels={TOOL_LABELS} value={tool} onChange={showTool} />
      {tool === 'timer' && <TimerView onShowChecklist={() => showTool('checklist')} />}
      {tool === 'checklist' && <ChecklistView />}
      {tool === 'waiting' && <WaitingView />}
    </TabScreen>
  );
}
