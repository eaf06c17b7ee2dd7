import type { ReactElement } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import type { Choice } from '../../../components/PillTabs';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../consts/layout';
import { usePalette } from '../../../hooks/usePalette';

type Props<Value> = {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  /** The default gives three equal columns. */
  minOptionWidth?: DimensionValue;
  onChange: (value: Value) => void;
};

/** A radio group of pills that are never narrower than their text, and wrap to fit. */
export function OptionGrid<Value extends string>({
  label,
  choices,
  value,
  minOptionWidth = '30%',
  onChange,
}: Props<Value>): ReactElement {
  const { accents, page } = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {choices.map(option => {
        const isSelected = option.value === value;
        const backgroundColor = isSelected ? accents.blue.tint : page;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.option, { backgroundColor, minWidth: minOptionWidth }]}
          >
            <AppText
              centered
              variant={isSelected ? 'bodyStrong' : 'body'}
              tone={isSelected ? 'blue' : 'default'}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    borderRadius: radii.pill,
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
  },
});
