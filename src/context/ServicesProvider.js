import { createContext, useContext, useEffect, useState, useSyncExternalStore } from 'react';

import { createRecordStore } from '../storage/createRecordStore';

const ServicesContext = createContext(null);
const RecordStoreContext = createContext(null);

/** Provides services and the record store over services.storage. Renders children once the records are loaded. */
export default function ServicesProvider({ services, children }) {
  const [store] = useState(() => createRecordStore(services));
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    store.synchronize().then(() => setIsLoaded(true));
    // Leaving the foreground is the last chance to retry a failed write before the system ends the app.
    return services.appState.subscribe(store.synchronize);
  }, [services, store]);

  return (
    <ServicesContext value={services}>
      <RecordStoreContext value={store}>{isLoaded && children}</RecordStoreContext>
    </ServicesContext>
  );
}

export function useServices() {
  return useContext(ServicesContext);
}

export function useRecordStore() {
  return useContext(RecordStoreContext);
}

/** Returns { failure: 'save' | 'load' | null, retry }. */
export function useStorageStatus() {
  const store = useRecordStore();
  return { failure: useSyncExternalStore(store.subscribe, store.getFailure), retry: store.synchronize };
}
