import { useEffect, useState } from 'react';

import { useAppSelector } from '../../store/hooks';
import type { SearchIndex } from './searchIndex';
import { selectSearchIndex } from './selectSearchIndex';

/** Returns null until the first index is built. */
export function useSearchIndex(): SearchIndex | null {
  const indexPromise = useAppSelector(selectSearchIndex);
  const [index, setIndex] = useState<SearchIndex | null>(null);

  useEffect(() => {
    void indexPromise.then(setIndex);
  }, [indexPromise]);

  return index;
}
