import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** Returns the services that the entry point handed in. Thunks get the same object as their third argument. */
export function useServices() {
  return useContext(ServicesContext);
}
