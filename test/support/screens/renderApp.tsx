import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { ServicesContext } from '../../../src/state/useServices';
import { createFakeServices, type FakeServices } from '../../fakes/createFakeServices';

const { setImmediate: setRealImmediate } = jest.requireActual('node:timers');

/** Start-up, a screen's query and the queries that depend on it each need one render. */
const MAX_RENDER_CHAIN_LENGTH = 6;

/** Returns fakes that behave as the platform of the running Jest project. */
export function createPlatformServices() {
  return createFakeServices({ platform: Platform.OS });
}

/** Completes pending promises, queries and their renders. The host clock does not advance. */
export async function flushUpdates() {
  for (let index = 0; index < MAX_RENDER_CHAIN_LENGTH; index += 1) {
    await act(async () => {
      await new Promise(setRealImmediate);
      await jest.advanceTimersByTimeAsync(1);
    });
  }
}

/** Advances the host clock, and then Jest's timers, which drive animation frames and React Native. */
export async function advanceTime(services: FakeServices, durationMs: number) {
  await act(async () => {
    await services.hostClock.advanceTimeAsync(durationMs);
    jest.advanceTimersByTime(durationMs);
  });
  await flushUpdates();
}

/** Renders the real routes on `services`, and resolves when the screen at `url` has loaded. */
export async function renderApp(services: FakeServices, url = '/') {
  // The first connection compiles SQLite's WebAssembly, which takes real time.
  await (await createFakeServices().openDatabase()).close();
  const result = await renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await flushUpdates();
  return result;
}
