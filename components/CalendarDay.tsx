import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { radii } from '../consts/layout';
import { CONSTRAINED_MAX_FONT_SCALE } from '../consts/typography';
import type { LocalDate } from '../domain/localDate';
import { usePalette } from '../hooks/usePalette';

const SIZE = 34;

type Props = {
  date: LocalDate;
  isToday: boolean;
  isDimmed?: boolean;
  /** `solid` differs from `tinted` in lightness, not only in hue. */
  highlight?: { accent: 'green' | 'orange'; strength: 'tinted' | 'solid' };
};

export function CalendarDay({ date, isToday, isDimmed, highlight }: Props): ReactElement {
  const palette = usePalette();
  const accent = highlight && palette.accents[highlight.accent];
  const isSolid = highlight?.strength === 'solid';
  const backgroundColor = (isSolid ? accent?.fill : accent?.tint) ?? palette.card;
  const tone = highlight?.accent ?? (isDimmed ? 'secondary' : 'default');
  return (
    <View
      style={[
        styles.day,
        { backgroundColor, borderColor: isToday ? palette.text : backgroundColor },
      ]}
    >
      <AppText
        variant={isDimmed ? 'caption' : 'captionStrong'}
        tone={isSolid ? 'onPrimary' : tone}
        maxFontSizeMultiplier={CONSTRAINED_MAX_FONT_SCALE}
      >
        {parseISO(date).getDate()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  day: {
    alignItems: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    height: SIZE,
    justifyContent: 'center',
    width: SIZE,
  },
});
