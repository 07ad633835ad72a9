/**
 * The services that the entry point handed in, and the repository opened from them.
 */

import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}
