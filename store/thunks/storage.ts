import type { AppThunk } from '../types';

export function retryWrites(): AppThunk<Promise<void>> {
  return (_, __, { database }) => database.writeQueue.flushWrites();
}
