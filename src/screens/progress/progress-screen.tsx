import { type ReactElement, useState } from 'react';

import { SegmentedSwitch } from '../../components/segmented-switch';
import { canViewInsights } from '../../models/limits';
import { TabScreen } from '../../navigation/tab-screen';
import { selectIsPro } from '../../store/billing/entitlementSlice';
import { useAppSelector } from '../../store/hooks';
import { ChallengesView } from './challenges/challenges-view';
import { InsightsPreview } from './insights/insights-preview';
import { InsightsView } from './insights/insights-view';

const VIEW_LABELS = { insights: 'Insights', challenges: 'Challenges' };

export function ProgressScreen(): ReactElement {
  const isPro = useAppSelector(selectIsPro);
  const [view, setView] = useState<keyof typeof VIEW_LABELS>('insights');
  return (
    <TabScreen title="Progress">
      <SegmentedSwitch labels={VIEW_LABELS} value={view} onChange={setView} />
      {view === 'insights' && (canViewInsights(isPro) ? <InsightsView /> : <InsightsPreview />)}
      {view === 'challenges' && <ChallengesView />}
    </TabScreen>
  );
}
