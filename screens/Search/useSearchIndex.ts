import { useEffect, useState } from 'react';

import type { SearchIndex } from './searchIndex';
import { selectSearchIndex } from './selectSearchIndex';
import { useAppSelector } from '../../store/hooks';

/** Returns null until the first index is built. */
export function useSearchIndex(): SearchIndex | null {
  const indexPromise = useAppSelector(selectSearchIndex);
  const [index, setIndex] = useState<SearchIndex | null>(null);

  useEffect(() => {
    void indexPromise.then(setIndex);
  }, [indexPromise]);

  return index;
}
