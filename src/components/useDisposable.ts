import { useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';

/**
 * Creates a resource in an effect, because React can discard a render without running any cleanup.
 * It is disposed on unmount and whenever `createResource` changes. Null during the first render.
 */
export function useDisposable<Resource extends { dispose: () => void }>(
  createResource: () => Resource,
): Resource | null {
  const [store] = useState(() => createStore<Resource | null>(() => null));

  useEffect(() => {
    const resource = createResource();
    store.setState(resource, true);
    return () => resource.dispose();
  }, [createResource, store]);

  return useStore(store);
}
