import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { setDay } from 'date-fns/setDay';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import { createContext, type ReactElement, useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData, LocaleConfig } from 'react-native-calendars';

import { AppText } from './AppText';
import { RoundButton } from './RoundButton';
import { Row } from './Stack';
import { spacing } from '../consts/layout';
import { type LocalDate, toLocalDate } from '../domain/localDate';
import { usePalette } from '../hooks/usePalette';

type DayRenderer = (date: LocalDate) => ReactElement;

const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];

/** The calendar memoizes its days by their marking, so the renderer reaches them by context. */
const DayRendererContext = createContext<DayRenderer | null>(null);

/** The calendar announces each month to screen readers, with the names in its global locale. */
function setCalendarLanguage(language: string): void {
  const monthFormat = new Intl.DateTimeFormat(language, { month: 'long' });
  const monthNames = Array.from({ length: 12 }, (_, monthIndex) =>
    monthFormat.format(new Date(2000, monthIndex, 15)),
  );
  LocaleConfig.locales[language] = { ...LocaleConfig.locales[''], monthNames };
  LocaleConfig.defaultLocale = language;
}

function DayCell({ date }: { date?: DateData }): ReactElement | null {
  const renderDay = useContext(DayRendererContext);
  return date && renderDay ? renderDay(date.dateString) : null;
}

function WeekdayRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.weekdays}>
      {WEEKDAY_INDEXES.map(dayIndex => (
        <AppText key={dayIndex} variant="small" tone="secondary" centered style={styles.weekday}>
          {t('common.weekday', { date: setDay(0, dayIndex) })}
        </AppText>
      ))}
    </View>
  );
}

export type MonthSelection = {
  /** The offset of the displayed month from the month of `initialDate`. */
  monthOffset: number;
  onMonthOffsetChange: (monthOffset: number) => void;
};

type Props = MonthSelection & { initialDate: LocalDate; renderDay: DayRenderer };

/** A themed month view with labels in the interface language. */
export function MonthCalendar({
  initialDate,
  monthOffset,
  onMonthOffsetChange,
  renderDay,
}: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const { card } = usePalette();
  const month = addMonths(parseISO(initialDate), monthOffset);
  useEffect(() => setCalendarLanguage(i18n.language), [i18n.language]);

  return (
    <View>
      <Row spread>
        <RoundButton
          icon={ChevronLeftIcon}
          label={t('common.previousMonth')}
          onPress={() => onMonthOffsetChange(monthOffset - 1)}
        />
        <AppText variant="heading" centered aria-live="polite">
          {t('common.month', { date: month })}
        </AppText>
        <RoundButton
          icon={ChevronRightIcon}
          label={t('common.nextMonth')}
          onPress={() => onMonthOffsetChange(monthOffset + 1)}
        />
      </Row>
      <DayRendererContext value={renderDay}>
        <Calendar
          // The calendar reads its theme only when it mounts.
          key={card}
          initialDate={toLocalDate(month)}
          hideExtraDays
          customHeader={WeekdayRow}
          dayComponent={DayCell}
          theme={{ calendarBackground: card, weekVerticalMargin: 0 }}
          style={styles.calendar}
        />
      </DayRendererContext>
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  weekday: { flex: 1 },
  weekdays: { flexDirection: 'row', paddingBottom: spacing.xs, paddingTop: spacing.md },
});
