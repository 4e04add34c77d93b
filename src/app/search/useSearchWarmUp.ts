import { useEffect } from 'react';

import { useServices } from '@/app/data/services';
import { getKeywordPage } from '@/core/search/keywordSearch';

const WARM_UP_REQUEST = { query: 'today', filter: {} };

/** Runs one search on mount, so that opening the index and compiling do not delay a keystroke. */
export function useSearchWarmUp(): void {
  const { database } = useServices();
  useEffect(() => {
    // If this fails, so does the first real search, which reports it.
    database.read((reader) => getKeywordPage(reader, WARM_UP_REQUEST, null)).catch(() => undefined);
  }, [database]);
}
