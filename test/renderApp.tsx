import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';

import { ServicesContext } from '@/services/context';
import type { Services } from '@/services/types';

import { waitUntilIdle } from './waitUntilIdle';

/** Launches the app at `initialUrl`, through the real routes. */
export async function renderApp({ services }: { services: Services }, initialUrl = '/') {
  const launchTime = Date.now();
  function ServicesProvider({ children }: PropsWithChildren) {
    return <ServicesContext value={services}>{children}</ServicesContext>;
  }
  renderRouter('src/app', { initialUrl, wrapper: ServicesProvider });
  // renderRouter installs new fake timers, which start at the real time.
  jest.setSystemTime(launchTime);
  await waitUntilIdle();
}

/** A cold start: new services open a new runtime, which has only the database to read from. */
export function relaunchApp({ services }: { services: Services }, initialUrl?: string) {
  return renderApp({ services: { ...services } }, initialUrl);
}
