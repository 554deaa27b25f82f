import { createContext, useContext } from 'react';

import type { Services } from './services';

/** The services that screens use directly. Everything else is reached through a thunk. */
type ScreenServices = Pick<Services, 'clock' | 'system' | 'exactAlarms' | 'DateTimePicker'> & {
  widgets: Pick<Services['widgets'], 'requestPin'>;
};

export const ServicesContext = createContext<ScreenServices | undefined>(undefined);

export function useServices(): ScreenServices {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
