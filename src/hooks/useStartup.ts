import { useEffect, useState } from 'react';
import type { Services } from '../services/services';
import { openStore } from '../store/openStore';
import type { AppStore } from '../store/types';

type Startup =
  | { status: 'loading' }
  | { status: 'ready'; store: AppStore }
  | { status: 'failed'; error: unknown; retryStartup: () => void };

export function useStartup(services: Services): Startup {
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });
  const isLoading = startup.status === 'loading';

  useEffect(() => {
    if (isLoading) {
      openStore(services).then(
        (store) => setStartup({ status: 'ready', store }),
        (error: unknown) =>
          setStartup({
            status: 'failed',
            error,
            retryStartup: () => setStartup({ status: 'loading' }),
          }),
      );
    }
  }, [isLoading, services]);

  return startup;
}
