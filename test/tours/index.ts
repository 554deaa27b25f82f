import { dailyTours } from './dailyTours';
import { dataTours } from './dataTours';
import { proTours } from './proTours';
import { settingsTours } from './settingsTours';
import { urgeTours } from './urgeTours';

export const TOURS = { ...dailyTours, ...settingsTours, ...urgeTours, ...proTours, ...dataTours };
