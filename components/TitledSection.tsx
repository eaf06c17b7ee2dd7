import type { ReactElement, ReactNode } from 'react';

import { AppText } from './AppText';
import { Row, Stack } from './Stack';

type Props = { title: string; trailing?: ReactNode; children: ReactNode };

export function TitledSection({ title, trailing, children }: Props): ReactElement {
  return (
    <Stack gap={trailing ? 'xs' : 'sm'}>
      <Row spread wrap>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {trailing}
      </Row>
      {children}
    </Stack>
  );
}
