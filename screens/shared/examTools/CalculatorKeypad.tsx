import DeleteIcon from 'lucide-react-native/icons/delete';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Row, Stack } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../consts/layout';
import type { AccentName } from '../../../consts/palette';
import type { CalculatorKey } from '../../../domain/reference/calculator';
import { useLayout } from '../../../hooks/useLayout';
import { usePalette } from '../../../hooks/usePalette';
import type { reference } from '../../../locales/en/reference';

const KEY_ROWS: CalculatorKey[][] = [
  ['C', '⌫', '±', '÷'],
  ['7', '8', '9', '×'],
  ['4', '5', '6', '−'],
  ['1', '2', '3', '+'],
  ['0', '.', '='],
];

const SHORT_WINDOW_KEY_ROWS: CalculatorKey[][] = [
  ['7', '8', '9', '÷', 'C'],
  ['4', '5', '6', '×', '⌫'],
  ['1', '2', '3', '−', '±'],
  ['0', '.', '+', '='],
];

type SymbolKey = { name: keyof typeof reference.calculator.key; accent?: AccentName };

const SYMBOL_KEYS: Partial<Record<CalculatorKey, SymbolKey>> = {
  C: { name: 'clear', accent: 'red' },
  '⌫': { name: 'backspace' },
  '±': { name: 'toggleSign' },
  '÷': { name: 'divide', accent: 'blue' },
  '×': { name: 'multiply', accent: 'blue' },
  '−': { name: 'subtract', accent: 'blue' },
  '+': { name: 'add', accent: 'blue' },
  '.': { name: 'decimalPoint' },
  '=': { name: 'equals' },
};

type Props = { onPress: (key: CalculatorKey) => void };

export function CalculatorKeypad({ onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { accents, muted, primary } = usePalette();
  const { isShortWindow } = useLayout();

  function renderKey(key: CalculatorKey): ReactElement {
    const { name, accent } = SYMBOL_KEYS[key] ?? {};
    const tint = accent ? accents[accent].tint : muted;
    return (
      <Touchable
        key={key}
        aria-label={name ? t(`reference.calculator.key.${name}`) : key}
        onPress={() => onPress(key)}
        style={[
          styles.key,
          !isShortWindow && styles.tallKey,
          key === '0' && styles.wideKey,
          { backgroundColor: key === '=' ? primary : tint },
        ]}
      >
        {key === '⌫' ? (
          <Icon icon={DeleteIcon} size={22} />
        ) : (
          <AppText
            variant={name && key !== 'C' ? 'largeTitle' : 'number'}
            tone={key === '=' ? 'onPrimary' : accent}
          >
            {key}
          </AppText>
        )}
      </Touchable>
    );
  }

  return (
    <Stack gap={isShortWindow ? 'xs' : 'sm'}>
      {(isShortWindow ? SHORT_WINDOW_KEY_ROWS : KEY_ROWS).map((keys, rowIndex) => (
        <Row key={rowIndex}>{keys.map(renderKey)}</Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  key: {
    alignItems: 'center',
    borderRadius: radii.card,
    flexBasis: 0,
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
  },
  tallKey: { minHeight: 54 },
  // Two columns and the gap between them.
  wideKey: { flexBasis: spacing.sm, flexGrow: 2 },
});
