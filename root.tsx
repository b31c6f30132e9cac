import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ComponentType } from 'react';

import { DesignProvider } from '@/shared/components';
import { createRuntime, RuntimeProvider, type Runtime } from '@/shared/runtime';
import type { Services } from '@/shared/services';

const routes = require.context('./app');

/** Starts the app with an entry point's services. `Overlay` is drawn above the screens. */
export function registerApp(services: Services, Overlay?: ComponentType): Runtime {
  const runtime = createRuntime(services);

  registerRootComponent(function Root() {
    return (
      <RuntimeProvider runtime={runtime}>
        <DesignProvider>
          <ExpoRoot context={routes} />
          {Overlay && <Overlay />}
        </DesignProvider>
      </RuntimeProvider>
    );
  });

  return runtime;
}
