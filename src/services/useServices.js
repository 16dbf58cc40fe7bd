import {createContext, useContext} from 'react';

export const ServicesContext = createContext(null);

/** The parts of the phone that the entry point handed to the app. */
export function useServices() {
  return useContext(ServicesContext);
}
