import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { CalendarDay } from '../../components/CalendarDay';
import { Card } from '../../components/Card';
import { MonthCalendar, type MonthSelection } from '../../components/MonthCalendar';
import { Row } from '../../components/Stack';
import { radii } from '../../consts/layout';
import type { LocalDate } from '../../domain/localDate';
import { findByDate } from '../../domain/progress/days';
import { usePalette } from '../../hooks/usePalette';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors/base';

function LegendEntry({ color, label }: { color: string; label: string }): ReactElement {
  return (
    <Row gap="xs">
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <AppText variant="caption" tone="secondary">
        {label}
      </AppText>
    </Row>
  );
}

export function StreakCalendar(monthSelection: MonthSelection): ReactElement {
  const { t } = useTranslation();
  const { orange } = usePalette().accents;
  const today = useAppSelector(selectToday);
  const dayLogs = useAppSelector(state => state.progress.dayLogs);

  function renderDay(date: LocalDate): ReactElement {
    const dayLog = findByDate(dayLogs, date);
    const label = t(dayLog?.goalMet ? 'progress.calendar.goalDay' : 'progress.calendar.day', {
      date: parseISO(date),
      count: dayLog?.answered ?? 0,
    });
    return (
      <View accessible role="img" aria-label={label} style={styles.day}>
        <CalendarDay
          date={date}
          isToday={date === today}
          isDimmed={!dayLog}
          highlight={dayLog && { accent: 'orange', strength: dayLog.goalMet ? 'solid' : 'tinted' }}
        />
      </View>
    );
  }

  return (
    <Card>
      <MonthCalendar {...monthSelection} initialDate={today} renderDay={renderDay} />
      <Row gap="lg" wrap>
        <LegendEntry color={orange.tint} label={t('progress.calendar.studied')} />
        <LegendEntry color={orange.fill} label={t('home.goalMet')} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  day: { paddingVertical: 3 },
  swatch: { borderRadius: radii.pill, height: 14, width: 14 },
});
