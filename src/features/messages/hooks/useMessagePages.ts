import { useMemo, useState } from 'react';
import { buildMessagesQuery, MESSAGE_PAGE_SIZE } from '../../../domain/queries';
import { useAccountState } from '../../../store/accountStore';
import type { QueryStatus } from '../../../store/syncSelectors';
import { useQueries } from '../../../sync/useQueries';

interface MessagePages {
  /** The status of the oldest page that has been requested. */
  status: QueryStatus;
  loadNextPage: () => void;
}

/** Subscribes to the newest messages, with a limit that grows by one page at a time. */
export function useMessagePages(): MessagePages {
  const [limit, setLimit] = useState(MESSAGE_PAGE_SIZE);
  const status = useQueries(useMemo(() => [buildMessagesQuery(limit)], [limit]));
  // A malformed message counts towards the server's limit, but is not in the cache.
  const mayHaveMore = useAccountState(
    state => state.documents.messages.size + state.malformedDocumentCount >= limit,
  );

  function loadNextPage(): void {
    if (status === 'loaded' && mayHaveMore) {
      setLimit(limit + MESSAGE_PAGE_SIZE);
    }
  }

  return { status, loadNextPage };
}
