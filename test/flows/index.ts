import { dailyFlows } from './dailyFlows';
import { dataFlows } from './dataFlows';
import { proFlows } from './proFlows';
import { settingsFlows } from './settingsFlows';
import { urgeFlows } from './urgeFlows';

export const SCREEN_FLOWS = {
  ...dailyFlows,
  ...settingsFlows,
  ...urgeFlows,
  ...proFlows,
  ...dataFlows,
};
