import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardPager } from './CardPager';
import { LessonFigure } from './LessonFigure';
import { LessonOutline } from './LessonOutline';
import { LessonPage } from './LessonPage';
import { Card } from '../../components/Card';
import { ActionBar } from '../../components/layout/ActionBar';
import { PaneRow } from '../../components/layout/Panes';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { PillButton } from '../../components/PillButton';
import { StepBar } from '../../components/StepBar';
import { clampCardIndex, parseLessonCard } from '../../domain/lessonCards';
import type { Lesson } from '../../domain/types/content';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLayout } from '../../hooks/useLayout';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectLessonProgress } from '../../store/selectors/base';
import { viewLessonCard } from '../../store/thunks/lessons';

type Props = { lesson: Lesson; onStartQuiz: () => void };

export function LessonReader({ lesson, onStartQuiz }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { isTwoPane } = useLayout();
  const storedIndex = useAppSelector(state => selectLessonProgress(state)[lesson.id]?.cardIndex);
  const [cardIndex, setCardIndex] = useState(clampCardIndex(lesson, storedIndex ?? 0));
  const cards = useMemo(() => lesson.cards.map(parseLessonCard), [lesson]);

  useEffect(() => {
    dispatch(viewLessonCard(lesson.id, cardIndex));
  }, [dispatch, lesson.id, cardIndex]);

  const figureId = cards[cardIndex]?.figureId;
  const number = cardIndex + 1;
  const pages = lesson.cards.map((markdown, index) => (
    <LessonPage key={index} markdown={markdown} isCurrent={index === cardIndex} />
  ));

  return (
    <Screen>
      <ScreenHeader title={lesson.title} accent="teal" onClose={navigation.goBack}>
        <StepBar
          fraction={number / cards.length}
          text={t('learn.cardPosition', { number, total: cards.length })}
          accent="teal"
        />
      </ScreenHeader>
      <PaneRow
        left={
          isTwoPane && (
            <ScrollBody pane="left">
              {figureId === undefined ? (
                <LessonOutline cards={cards} cardIndex={cardIndex} onSelect={setCardIndex} />
              ) : (
                <Card>
                  <LessonFigure figureId={figureId} />
                </Card>
              )}
            </ScrollBody>
          )
        }
        right={<CardPager pages={pages} index={cardIndex} onIndexChange={setCardIndex} />}
        footer={
          <ActionBar>
            <PillButton
              variant="secondary"
              title={t('common.previous')}
              disabled={cardIndex === 0}
              onPress={() => setCardIndex(cardIndex - 1)}
            />
            {number < cards.length ? (
              <PillButton title={t('common.next')} onPress={() => setCardIndex(cardIndex + 1)} />
            ) : (
              <PillButton title={t('learn.startQuiz')} onPress={onStartQuiz} />
            )}
          </ActionBar>
        }
      />
    </Screen>
  );
}
