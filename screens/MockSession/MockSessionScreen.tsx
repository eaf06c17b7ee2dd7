import type { ReactElement } from 'react';

import { MockSession } from './MockSession';
import { createMockResultAction } from '../../navigation/createMockResultAction';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectActiveMock } from '../../store/selectors/mocks';
import { submitMock } from '../../store/thunks/mocks';

export function MockSessionScreen({
  route,
  navigation,
}: ScreenProps<'MockSession'>): ReactElement | null {
  const { attemptId } = route.params;
  const dispatch = useAppDispatch();
  const attempt = useAppSelector(state => selectActiveMock(state, attemptId));

  function handleSubmit(): void {
    dispatch(submitMock(attemptId));
    navigation.dispatch(state => createMockResultAction(state, attemptId));
  }

  return attempt ? <MockSession attempt={attempt} onSubmit={handleSubmit} /> : null;
}
