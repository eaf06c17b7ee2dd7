import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { CalendarDay } from '../../../components/CalendarDay';
import { MonthCalendar } from '../../../components/MonthCalendar';
import { Dialog } from '../../../components/overlays/Dialog';
import { PillButton } from '../../../components/PillButton';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE } from '../../../consts/layout';
import type { LocalDate } from '../../../domain/localDate';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectSettings, selectToday } from '../../../store/selectors/base';
import { settingsChanged } from '../../../store/slices/settingsSlice';

export function ExamDateSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const { examDate } = useAppSelector(selectSettings);
  const [monthOffset, setMonthOffset] = useState(0);

  function saveExamDate(date: LocalDate | null): void {
    dispatch(settingsChanged({ examDate: date }));
    onClose();
  }

  function renderDay(date: LocalDate): ReactElement {
    return (
      <Touchable
        aria-label={t('common.longDate', { date: parseISO(date) })}
        disabled={date < today}
        onPress={() => saveExamDate(date)}
        style={[styles.day, date < today && styles.pastDay]}
      >
        <CalendarDay
          date={date}
          isToday={date === today}
          isDimmed={date < today}
          highlight={date === examDate ? { accent: 'green', strength: 'solid' } : undefined}
        />
      </Touchable>
    );
  }

  const footer = examDate !== null && (
    <PillButton
      variant="secondary"
      title={t('coach.examDate.clear')}
      onPress={() => saveExamDate(null)}
    />
  );
  return (
    <Dialog isSheet title={t('coach.examDate.title')} footer={footer} onClose={onClose}>
      <AppText tone="secondary">{t('coach.examDate.hint')}</AppText>
      <MonthCalendar
        monthOffset={monthOffset}
        onMonthOffsetChange={setMonthOffset}
        initialDate={examDate !== null && examDate > today ? examDate : today}
        renderDay={renderDay}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  day: { alignItems: 'center', height: MIN_TOUCH_SIZE, justifyContent: 'center', width: '100%' },
  pastDay: { opacity: 0.5 },
});
