import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LessonFigure } from './LessonFigure';
import { LessonMarkdown } from './LessonMarkdown';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Row } from '../../components/Stack';
import { MIN_TOUCH_SIZE, spacing } from '../../consts/layout';
import { parseLessonCard } from '../../domain/lessonCards';
import { buildCardUtterance } from '../../domain/reference/utterances';
import { useLayout } from '../../hooks/useLayout';
import { TermLinks } from '../shared/glossary/TermLinks';
import { ReadAloudButton } from '../shared/ReadAloudButton';

type Props = { markdown: string; isCurrent: boolean };

/** One card of the pager. Only the current card has controls, so none off screen takes focus. */
export function LessonPage({ markdown, isCurrent }: Props): ReactElement {
  const { isTwoPane } = useLayout();
  const { heading, leadingText, figureId, trailingText } = parseLessonCard(markdown);
  return (
    <ScrollBody pane={isTwoPane ? 'right' : undefined} isHidden={!isCurrent}>
      <Card>
        <Row spread>
          <AppText role="heading" variant="number" accessibilityLanguage="en-US">
            {heading}
          </AppText>
          <View style={styles.buttonSlot}>
            {isCurrent && <ReadAloudButton getUtterance={() => buildCardUtterance(markdown)} />}
          </View>
        </Row>
        <LessonMarkdown text={leadingText} />
        {figureId !== undefined && !isTwoPane && <LessonFigure figureId={figureId} />}
        <LessonMarkdown text={trailingText} />
      </Card>
      {isCurrent && <TermLinks text={`${heading} ${leadingText} ${trailingText}`} maxCount={4} />}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  // A fixed size keeps the heading from reflowing when the button mounts.
  buttonSlot: {
    alignItems: 'center',
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    margin: -spacing.xs,
    width: MIN_TOUCH_SIZE,
  },
});
