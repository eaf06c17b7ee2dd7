import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import type { Choice } from './PillTabs';
import { Stack } from './Stack';
import { Touchable } from './Touchable';
import { MIN_TOUCH_SIZE, radii, spacing } from '../consts/layout';
import { useLayout } from '../hooks/useLayout';
import { usePalette } from '../hooks/usePalette';

type Props<Value> = {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A labelled radio group drawn as a row of pills. */
export function ChoicePills<Value extends string | number>({
  label,
  choices,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const { accents, card, outline } = usePalette();
  const { hasLargeText } = useLayout();
  return (
    <Stack gap="sm">
      <AppText variant="bodyStrong">{label}</AppText>
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.group, !hasLargeText && styles.row]}
      >
        {choices.map(choice => {
          const isSelected = choice.value === value;
          const colors = isSelected
            ? { backgroundColor: accents.green.tint, borderColor: accents.green.fill }
            : { backgroundColor: card, borderColor: outline };
          return (
            <Touchable
              key={choice.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(choice.value)}
              style={[styles.pill, !hasLargeText && styles.cell, colors]}
            >
              <AppText
                centered
                variant={isSelected ? 'bodyStrong' : 'body'}
                tone={isSelected ? 'green' : 'default'}
              >
                {choice.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
  group: { gap: spacing.sm },
  pill: {
    borderRadius: radii.pill,
    borderWidth: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.xs,
  },
  row: { flexDirection: 'row' },
});
