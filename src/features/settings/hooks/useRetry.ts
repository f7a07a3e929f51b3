import { useEffect, useState } from 'react';
import { useSyncEngine } from '../../../sync/contexts';

/** retryNow only starts the requests, so without a fixed duration a tap would show nothing. */
const RETRY_FEEDBACK_MS = 1000;

export function useRetry(): { isRetrying: boolean; retrySync: () => void } {
  const engine = useSyncEngine();
  const [isRetrying, setIsRetrying] = useState(false);

  useEffect(() => {
    if (isRetrying) {
      const timer = setTimeout(() => setIsRetrying(false), RETRY_FEEDBACK_MS);
      return () => clearTimeout(timer);
    }
  }, [isRetrying]);

  function retrySync(): void {
    setIsRetrying(true);
    engine.retryNow();
  }

  return { isRetrying, retrySync };
}
