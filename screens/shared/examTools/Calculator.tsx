import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CalculatorKeypad } from './CalculatorKeypad';
import { AppText } from '../../../components/AppText';
import { Stack } from '../../../components/Stack';
import { radii, spacing } from '../../../consts/layout';
import { applyCalculatorKey, type CalculatorState } from '../../../domain/reference/calculator';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useLayout } from '../../../hooks/useLayout';
import { usePalette } from '../../../hooks/usePalette';

/** Keeps ten digits, a sign and a point on one line of a 320-point window. */
const DISPLAY_MAX_FONT_SCALE = 1.2;

type Props = { state: CalculatorState; onChange: (state: CalculatorState) => void };

export function Calculator({ state, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { outline } = usePalette();
  const { isShortWindow } = useLayout();
  const text = state.error ? t(`reference.calculator.error.${state.error}`) : state.display;
  useAnnouncement(state.displayKind === 'result' ? text : null);

  return (
    <Stack gap={isShortWindow ? 'xs' : 'md'}>
      <View
        accessible
        style={[
          styles.display,
          isShortWindow ? styles.oneLine : styles.twoLines,
          { borderColor: outline },
        ]}
      >
        <AppText variant="caption" tone="secondary">
          {state.expression}
        </AppText>
        <AppText
          testID="calculator-display"
          variant={state.error ? 'bodyStrong' : 'largeTitle'}
          tone={state.error ? 'red' : 'default'}
          maxFontSizeMultiplier={DISPLAY_MAX_FONT_SCALE}
        >
          {text}
        </AppText>
      </View>
      <CalculatorKeypad onPress={key => onChange(applyCalculatorKey(state, key))} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  display: {
    borderRadius: radii.dialog,
    borderWidth: 1,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
  },
  oneLine: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm, minHeight: 40 },
  twoLines: { alignItems: 'flex-end', minHeight: 72, paddingVertical: spacing.sm },
});
