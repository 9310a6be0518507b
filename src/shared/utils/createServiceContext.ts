import { createContext, useContext, type Provider } from 'react';

/** A context with no default, so that a missing provider fails loudly and by name. */
export function createServiceContext<Service>(
  name: string,
): [Provider<Service | null>, () => Service] {
  const ServiceContext = createContext<Service | null>(null);

  function useService(): Service {
    const service = useContext(ServiceContext);
    if (service === null) throw new Error(`${name} is used outside its provider.`);
    return service;
  }

  return [ServiceContext.Provider, useService];
}
