import CalendarCheckIcon from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconDisc } from '../../../components/IconDisc';
import { Row } from '../../../components/Stack';
import { spacing } from '../../../consts/layout';
import { EPA_CERTIFYING_ORGANIZATIONS_URL } from '../../../consts/links';
import { usePalette } from '../../../hooks/usePalette';
import { useAppSelector } from '../../../store/hooks';
import { selectHasUpcomingExam } from '../../../store/selectors/base';
import { selectStudySchedule } from '../../../store/selectors/studyPlan';
import { LinkButton } from '../LinkButton';

export function BookingCard(): ReactElement {
  const { t } = useTranslation();
  const { primary } = usePalette();
  const hasUpcomingExam = useAppSelector(selectHasUpcomingExam);
  const isExamToday = useAppSelector(selectStudySchedule).status === 'examToday';
  return (
    <Card style={[styles.card, { borderColor: primary }]}>
      <Row gap="md">
        <IconDisc icon={CalendarCheckIcon} accent="green" />
        <View style={styles.text}>
          <AppText role="heading" variant="heading">
            {t(hasUpcomingExam ? 'coach.booking.titleWithDate' : 'coach.booking.title')}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {t('coach.booking.message')}
          </AppText>
        </View>
      </Row>
      {/* A future date may be a goal that the learner has not booked yet. */}
      {!isExamToday && (
        <LinkButton
          variant={hasUpcomingExam ? 'secondary' : 'primary'}
          title={t('coach.booking.findProvider')}
          url={EPA_CERTIFYING_ORGANIZATIONS_URL}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.md }, text: { flex: 1 } });
