import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PageProps } from './pageState';
import { ReferenceList } from './ReferenceList';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Row } from '../../components/Stack';
import { radii, spacing } from '../../consts/layout';
import { usePalette } from '../../hooks/usePalette';
import { useAppSelector } from '../../store/hooks';
import { selectCatalog, selectLocale } from '../../store/selectors/base';
import { CitationLink } from '../shared/CitationLink';
import { LinkButton } from '../shared/LinkButton';

export function ExamDayPage(pageProps: PageProps): ReactElement {
  const { primary } = usePalette();
  const locale = useAppSelector(selectLocale);
  const topics = useAppSelector(selectCatalog).reference.loadExamDayTopics();
  return (
    <ReferenceList
      {...pageProps}
      listId="examDay"
      items={topics}
      getKey={topic => topic.id}
      renderItem={({ title, points, citation, link }) => (
        <Card>
          <AppText role="heading" variant="stem">
            {title[locale]}
          </AppText>
          {points.map(point => (
            <Row key={point.en} gap="md">
              <View style={[styles.bullet, { backgroundColor: primary }]} />
              <AppText>{point[locale]}</AppText>
            </Row>
          ))}
          {citation !== undefined && (
            <Row>
              <CitationLink citation={citation} />
            </Row>
          )}
          {link && <LinkButton title={link.label[locale]} url={link.url} />}
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({
  bullet: {
    alignSelf: 'flex-start',
    borderRadius: radii.pill,
    height: 6,
    marginTop: spacing.sm,
    width: 6,
  },
});
