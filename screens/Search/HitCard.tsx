import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HitDetail } from './HitDetail';
import type { SearchHit } from './searchIndex';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconDisc } from '../../components/IconDisc';
import { LockMark } from '../../components/LockMark';
import { Row } from '../../components/Stack';
import { AREAS, type AreaStyle } from '../../consts/areas';
import { spacing } from '../../consts/layout';
import { REFERENCE_PAGE_STYLES } from '../../consts/referencePages';
import type { SearchItem } from '../../domain/reference/searchDocuments';
import { useUnitTitle } from '../../hooks/useUnitTitle';
import { useAppSelector } from '../../store/hooks';
import { selectLocale } from '../../store/selectors/base';
import { formatRefrigerantTitle } from '../shared/reference/formatRefrigerantTitle';

const KIND_STYLES: Record<SearchItem['kind'], AreaStyle> = {
  term: REFERENCE_PAGE_STYLES.glossary,
  lesson: AREAS.learn,
  keyNumber: REFERENCE_PAGE_STYLES.keyNumbers,
  ruleChange: REFERENCE_PAGE_STYLES.ruleChanges,
  refrigerant: REFERENCE_PAGE_STYLES.refrigerants,
  question: AREAS.practice,
};

function useHitHeading({ item, isLocked }: SearchHit): { title: string; topic?: string } {
  const { t } = useTranslation();
  const locale = useAppSelector(selectLocale);
  const getUnitTitle = useUnitTitle();
  switch (item.kind) {
    case 'term':
      return { title: t('common.pair', { first: item.term.term.en, second: item.term.term.es }) };
    case 'lesson':
      return { title: item.lesson.title, topic: getUnitTitle(item.lesson.unitId) };
    case 'keyNumber': {
      const { label, sectionId, group } = item.keyNumber;
      const topic = t('common.pair', {
        first: t(`common.exam.${sectionId}`),
        second: group[locale],
      });
      return { title: label[locale], topic };
    }
    case 'ruleChange':
      return { title: item.ruleChange.topic[locale] };
    case 'refrigerant': {
      const { family } = item.refrigerant;
      const title = formatRefrigerantTitle(t, item.refrigerant, locale);
      return { title, topic: isLocked ? undefined : t(`reference.refrigerants.family.${family}`) };
    }
    case 'question':
      return { title: item.question.stem, topic: getUnitTitle(item.question.topic) };
  }
}

type Props = { hit: SearchHit; onPress?: () => void };

export function HitCard({ hit, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { title, topic } = useHitHeading(hit);
  const { icon, accent } = KIND_STYLES[hit.item.kind];
  const kind = t(`reference.search.kind.${hit.item.kind}`);

  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap="md">
        <IconDisc icon={icon} accent={accent} size={38} />
        <View style={styles.heading}>
          <AppText variant="smallStrong" tone={accent}>
            {kind}
          </AppText>
          <AppText>{title}</AppText>
          {topic !== undefined && (
            <AppText variant="small" tone="secondary">
              {topic}
            </AppText>
          )}
        </View>
        {hit.isLocked ? (
          <LockMark />
        ) : (
          onPress && <Icon icon={ChevronRightIcon} tone="secondary" size={18} />
        )}
      </Row>
      {!hit.isLocked && <HitDetail hit={hit} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  heading: { flex: 1, gap: 2 },
});
