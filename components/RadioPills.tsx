import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import type { Choice } from './PillTabs';
import { Touchable } from './Touchable';
import { MIN_TOUCH_SIZE, radii, spacing } from '../consts/layout';
import type { AccentName } from '../consts/palette';
import { usePalette } from '../hooks/usePalette';

export type RadioPillsProps<Value> = {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

type Props<Value> = RadioPillsProps<Value> & {
  accent: AccentName;
  /** Pills grow from this width to fill their row. */
  minPillWidth: ViewStyle['minWidth'];
};

/** A radio group of pills that are never narrower than their text, and wrap to fit. */
export function RadioPills<Value extends string | number>({
  label,
  choices,
  value,
  accent,
  minPillWidth,
  onChange,
}: Props<Value>): ReactElement {
  const { accents, card, outline } = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map(choice => {
        const isSelected = choice.value === value;
        const colors = isSelected
          ? { backgroundColor: accents[accent].tint, borderColor: accents[accent].fill }
          : { backgroundColor: card, borderColor: outline };
        return (
          <Touchable
            key={choice.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            style={[styles.pill, colors, { minWidth: minPillWidth }]}
          >
            <AppText
              centered
              variant={isSelected ? 'bodyStrong' : 'body'}
              tone={isSelected ? accent : 'default'}
            >
              {choice.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  pill: {
    borderRadius: radii.pill,
    borderWidth: 1,
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
  },
});
