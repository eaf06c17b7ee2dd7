import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { MIN_TOUCH_SIZE, radii } from '../consts/layout';
import type { AccentName } from '../consts/palette';
import { usePalette } from '../hooks/usePalette';

const TAB_HEIGHT = 36;

export type Choice<Value> = { value: Value; label: string };

type Props<Value> = {
  choices: readonly Choice<Value>[];
  value: Value;
  accent: AccentName;
  onChange: (value: Value) => void;
};

export function PillTabs<Value extends string>({
  choices,
  value,
  accent,
  onChange,
}: Props<Value>): ReactElement {
  const { tint } = usePalette().accents[accent];
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
    >
      {choices.map(choice => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={choice.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(choice.value)}
            style={styles.tab}
          >
            <View
              style={[styles.pill, isSelected && { backgroundColor: tint }]}
              collapsable={false}
            >
              <AppText
                variant={isSelected ? 'bodyStrong' : 'body'}
                tone={isSelected ? accent : 'default'}
              >
                {choice.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0, marginVertical: (TAB_HEIGHT - MIN_TOUCH_SIZE) / 2 },
  pill: {
    borderRadius: radii.pill,
    justifyContent: 'center',
    minHeight: TAB_HEIGHT,
    paddingHorizontal: 14,
  },
  tab: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
});
