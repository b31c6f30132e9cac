import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import { ServicesContext } from '@/shared/services';

import { watchForeground, type Runtime } from './runtime';

const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside RuntimeProvider.');
  return runtime;
}

/** Renders `children` once storage is read, so that no screen sees an undecided auth status. */
export function RuntimeProvider({ runtime, children }: { runtime: Runtime; children: ReactNode }) {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void runtime.restored.then(() => setIsRestored(true));
  }, [runtime]);

  useEffect(() => (isRestored ? watchForeground(runtime) : undefined), [isRestored, runtime]);

  return (
    <RuntimeContext value={runtime}>
      <ServicesContext value={runtime.services}>
        <QueryClientProvider client={runtime.queryClient}>
          {isRestored ? children : null}
        </QueryClientProvider>
      </ServicesContext>
    </RuntimeContext>
  );
}
