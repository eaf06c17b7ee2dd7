import { type ReactElement, useState } from 'react';

import { UnitBrowser } from './UnitBrowser';
import type { TabScreenProps } from '../../navigation/types';

/** Each navigation with params remounts UnitBrowser. One without params keeps its selection. */
export function LearnScreen({ route: { params } }: TabScreenProps<'Learn'>): ReactElement {
  const [request, setRequest] = useState({ index: 0, params });
  if (params && params !== request.params) setRequest({ index: request.index + 1, params });
  return <UnitBrowser key={request.index} initialUnitId={request.params?.unitId} />;
}
