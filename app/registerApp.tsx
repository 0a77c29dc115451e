import { registerRootComponent } from 'expo';
import { Fragment, type ComponentType, type ReactNode } from 'react';

import type { AppDependencies } from '@/context/platform';
import { createServices, type Services } from '@/services/services';

import { AppRoot } from './AppRoot';

interface RegisterOptions {
  /** Wraps the whole app. */
  Frame?: ComponentType<{ children: ReactNode }>;
}

/** Starts the services at once, since the background task runs them with no component mounted. */
export function registerApp(
  dependencies: AppDependencies,
  { Frame = Fragment }: RegisterOptions = {},
): Services {
  const services = createServices(dependencies);
  registerRootComponent(() => (
    <Frame>
      <AppRoot services={services} platform={dependencies} />
    </Frame>
  ));
  return services;
}
