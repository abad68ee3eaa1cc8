// The platform services that the entry point passed to the app.
import { createContext } from 'react';
import type { PlatformServices } from '../services/platform';
import { useRequiredContext } from './useRequiredContext';

export const ServicesContext = createContext<PlatformServices | null>(null);

export function useServices(): PlatformServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
