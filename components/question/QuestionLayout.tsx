import { type ReactElement, type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, type ScrollViewInstance, View } from 'react-native';
import Animated, { FadeInDown, useReducedMotion } from 'react-native-reanimated';

import { useLayout } from '../../hooks/useLayout';
import { PaneRow } from '../layout/Panes';
import { ScrollBody } from '../layout/ScrollBody';

/** The height of the content that stays visible above the feedback after scrolling to it. */
const CONTEXT_HEIGHT = 72;
const FEEDBACK_ANIMATION = FadeInDown.duration(220);

type Props = { stem: ReactNode; options: ReactNode; feedback?: ReactNode; footer?: ReactNode };

/** Stem, options and feedback in one column, or with the options in a pane of their own. */
export function QuestionLayout({ stem, options, feedback, footer }: Props): ReactElement {
  const { isTwoPane } = useLayout();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollViewInstance>(null);

  function scrollToFeedback({ nativeEvent }: LayoutChangeEvent): void {
    const y = Math.max(0, nativeEvent.layout.y - CONTEXT_HEIGHT);
    scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  return (
    <PaneRow
      left={
        <ScrollBody ref={scrollViewRef} pane={isTwoPane ? 'left' : undefined}>
          {stem}
          {!isTwoPane && options}
          {feedback && (
            <View onLayout={scrollToFeedback}>
              <Animated.View entering={FEEDBACK_ANIMATION}>{feedback}</Animated.View>
            </View>
          )}
        </ScrollBody>
      }
      right={isTwoPane && <ScrollBody pane="right">{options}</ScrollBody>}
      footer={footer}
    />
  );
}
