import { createContext, use } from 'react';
import type { Clock } from './clock';
import type { KeyValueStorage } from './keyValueStorage';
import type { Reminders } from './reminders';
import type { RemoteServices } from './remote';

/** The dependencies that an entry point hands to `<App>`. */
export interface Services {
  clock: Clock;
  storage: KeyValueStorage;
  /** Undefined on a platform that cannot schedule notifications. */
  reminders?: Reminders;
  /** Undefined in a build that has no API address. */
  remote?: RemoteServices;
}

export const ServicesContext = createContext<Services | undefined>(undefined);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
