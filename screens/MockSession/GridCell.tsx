import FlagIcon from 'lucide-react-native/icons/flag';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../consts/layout';
import { CONSTRAINED_MAX_FONT_SCALE } from '../../consts/typography';
import { usePalette } from '../../hooks/usePalette';

type Props = {
  questionIndex: number;
  isAnswered: boolean;
  isFlagged: boolean;
  isCurrent: boolean;
  onOpen: (questionIndex: number) => void;
};

/** Memoized on primitive props, so that choosing an option renders only that question's cell. */
export const GridCell = memo(function GridCell({
  questionIndex,
  isAnswered,
  isFlagged,
  isCurrent,
  onOpen,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { accents, card, outline } = usePalette();
  const number = questionIndex + 1;
  const label = t(isAnswered ? 'mock.grid.answeredCell' : 'mock.grid.unansweredCell', { number });
  const backgroundColor = isAnswered ? accents.purple.tint : card;
  const defaultBorderColor = isAnswered ? backgroundColor : outline;

  return (
    <Touchable
      aria-label={isFlagged ? t('mock.grid.flaggedCell', { label }) : label}
      accessibilityState={{ selected: isCurrent }}
      onPress={() => onOpen(questionIndex)}
      style={styles.target}
    >
      <View
        style={[
          styles.cell,
          { backgroundColor, borderColor: isCurrent ? accents.purple.text : defaultBorderColor },
          isCurrent && styles.currentCell,
        ]}
      >
        <AppText
          variant={isAnswered ? 'bodyStrong' : 'body'}
          tone={isAnswered ? 'purple' : 'secondary'}
          maxFontSizeMultiplier={CONSTRAINED_MAX_FONT_SCALE}
        >
          {number}
        </AppText>
      </View>
      {isFlagged && (
        <View style={[styles.flag, { backgroundColor: accents.yellow.fill }]}>
          <Icon icon={FlagIcon} tone="onPrimary" size={10} filled />
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: {
    alignItems: 'center',
    borderRadius: 10,
    borderWidth: 1,
    flex: 1,
    justifyContent: 'center',
  },
  currentCell: { borderWidth: 2 },
  flag: { borderRadius: radii.pill, padding: spacing.xs, position: 'absolute', right: 0, top: 0 },
  // At some widths five cells of 20% exceed the row by a float error, and Yoga wraps the fifth.
  target: { height: MIN_TOUCH_SIZE + 2, padding: spacing.xs, width: '19.99%' },
});
