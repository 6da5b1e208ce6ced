import type { StoreApi } from 'zustand/vanilla';

/** A store that only its owner writes. zustand's `useStore` accepts it. */
export type ReadonlyStore<State> = Pick<
  StoreApi<State>,
  'getState' | 'getInitialState' | 'subscribe'
>;
