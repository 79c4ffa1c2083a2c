import { createContext, use } from 'react';

/** The capabilities that the entry point hands in. See createNativeServices for the list. */
export const ServicesContext = createContext(null);

export function useServices() {
  return use(ServicesContext);
}
