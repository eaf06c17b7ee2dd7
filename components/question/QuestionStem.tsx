import type { ReactElement, ReactNode } from 'react';

import type { AccentName } from '../../consts/palette';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from '../AppText';
import { Row, Stack } from '../Stack';
import { StatusPill } from '../StatusPill';

type Props = {
  stem: string;
  /** The text of the pill above the stem, such as the question's topic or number. */
  tag: string;
  accent: AccentName;
  trailing?: ReactNode;
};

export function QuestionStem({ stem, tag, accent, trailing }: Props): ReactElement {
  const { isLargeWindow } = useLayout();
  return (
    <Stack gap="sm">
      <Row spread>
        <StatusPill text={tag} accent={accent} />
        {trailing}
      </Row>
      <AppText
        testID="question-stem"
        role="heading"
        variant={isLargeWindow ? 'largeStem' : 'stem'}
        accessibilityLanguage="en-US"
      >
        {stem}
      </AppText>
    </Stack>
  );
}
