import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TopicList } from './TopicList';
import { ActionBar } from '../../components/layout/ActionBar';
import { Panes } from '../../components/layout/Panes';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ListRow } from '../../components/ListRow';
import { PillButton } from '../../components/PillButton';
import { RowGroup } from '../../components/RowGroup';
import { SectionTabs } from '../../components/SectionTabs';
import { SeenQuestionsCard } from '../../components/SeenQuestionsCard';
import { SwitchRow } from '../../components/SwitchRow';
import { LOCKED_STYLE } from '../../consts/areas';
import { FREE_QUESTION_COUNT } from '../../domain/access';
import { filterPracticePool } from '../../domain/practiceFilter';
import { ROUND_SIZE } from '../../domain/questionQueues';
import type { SectionId } from '../../domain/types/content';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSectionSelection } from '../../hooks/useSectionSelection';
import { useAppSelector } from '../../store/hooks';
import { selectIsPaid } from '../../store/selectors/access';
import { selectQuestionStats, selectVisibleQuestions } from '../../store/selectors/base';
import { selectPracticePool } from '../../store/selectors/queues';
import { selectUnitCoverage } from '../../store/selectors/readiness';

export function PracticeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const sectionSelection = useSectionSelection();
  const sectionId = sectionSelection.value;
  const units = useAppSelector(selectUnitCoverage).filter(
    ({ unit }) => unit.sectionId === sectionId,
  );
  const visibleQuestions = useAppSelector(selectVisibleQuestions);
  const stats = useAppSelector(selectQuestionStats);
  const isPaid = useAppSelector(selectIsPaid);
  const [unitIdsBySection, setUnitIdsBySection] = useState<Partial<Record<SectionId, string[]>>>(
    {},
  );
  const [bookmarkedOnly, setBookmarkedOnly] = useState(false);

  const filter = { sectionId, unitIds: unitIdsBySection[sectionId] ?? [], bookmarkedOnly };
  const openCount = useAppSelector(state => selectPracticePool(state, filter).length);
  const isLocked =
    openCount === 0 && filterPracticePool(visibleQuestions, filter, stats).length > 0;
  const bookmarkCount = filterPracticePool(
    visibleQuestions,
    { ...filter, bookmarkedOnly: true },
    stats,
  ).length;

  const overview = (
    <>
      <SeenQuestionsCard units={units} />
      <RowGroup>
        <SwitchRow
          leading={{ icon: BookmarkIcon, accent: 'blue' }}
          title={t('practice.bookmarkedOnly')}
          subtitle={
            bookmarkCount > 0
              ? t('common.questionCount', { count: bookmarkCount })
              : t('practice.noBookmarks')
          }
          value={bookmarkedOnly}
          onChange={setBookmarkedOnly}
        />
        {!isPaid && (
          <ListRow
            leading={LOCKED_STYLE}
            title={t('common.unlockAll')}
            subtitle={t('practice.freeLimit', { total: FREE_QUESTION_COUNT })}
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
      </RowGroup>
    </>
  );
  const topics = (
    <TopicList
      units={units}
      selectedUnitIds={filter.unitIds}
      onChange={unitIds => setUnitIdsBySection({ ...unitIdsBySection, [sectionId]: unitIds })}
    />
  );

  return (
    <Screen>
      <ScreenHeader title={t('common.area.practice')} accent="blue">
        <SectionTabs {...sectionSelection} accent="blue" />
      </ScreenHeader>
      <Panes
        left={overview}
        right={topics}
        footer={
          <ActionBar>
            {isLocked ? (
              <PillButton
                icon={LOCKED_STYLE.icon}
                title={t('practice.unlock')}
                onPress={() => navigation.navigate('Paywall')}
              />
            ) : (
              <PillButton
                title={
                  openCount > 0
                    ? t('practice.start', { count: Math.min(openCount, ROUND_SIZE) })
                    : t('practice.empty.title')
                }
                disabled={openCount === 0}
                onPress={() => navigation.navigate('PracticeRound', filter)}
              />
            )}
          </ActionBar>
        }
      />
    </Screen>
  );
}
