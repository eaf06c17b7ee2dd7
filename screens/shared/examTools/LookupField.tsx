import DiffIcon from 'lucide-react-native/icons/diff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatReading } from './chartFormatting';
import type { ChartInput } from './toolState';
import { AppText } from '../../../components/AppText';
import { RadioPills } from '../../../components/RadioPills';
import { RoundButton } from '../../../components/RoundButton';
import { TextField } from '../../../components/TextField';
import { MIN_TOUCH_SIZE, spacing } from '../../../consts/layout';
import { toggleSign } from '../../../domain/reference/readingInput';
import { READING_UNITS } from '../../../domain/reference/readings';
import type { Lookup } from '../../../domain/reference/saturation';
import { useLayout } from '../../../hooks/useLayout';
import { usePaneWidth } from '../../../hooks/usePaneWidth';

/** In a short window the two controls share a row, which keeps the result in view. */
const INLINE_MIN_PANE_WIDTH = 340;
const INLINE_UNITS_WIDTH = 180;

type Props = { input: ChartInput; lookup: Lookup; onChange: (input: ChartInput) => void };

export function LookupField({ input, lookup, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { isShortWindow, hasLargeText } = useLayout();
  const isInline = usePaneWidth() >= INLINE_MIN_PANE_WIDTH && isShortWindow && !hasLargeText;

  function getErrorMessage(): string | undefined {
    if (lookup.status === 'found' || lookup.status === 'incomplete') return undefined;
    if (lookup.status !== 'outOfRange') return t(`reference.chart.error.${lookup.status}`);
    return t('reference.chart.error.outOfRange', {
      refrigerant: input.refrigerantId,
      minimum: formatReading(t, lookup.minimum),
      maximum: formatReading(t, lookup.maximum),
    });
  }

  // The iOS decimal pad has no minus key.
  const signButton = (
    <RoundButton
      icon={DiffIcon}
      label={t('reference.calculator.key.toggleSign')}
      onPress={() => onChange({ ...input, text: toggleSign(input.text) })}
    />
  );
  return (
    <View style={[styles.controls, isInline && styles.row]}>
      <View style={[styles.units, isInline && styles.inlineUnits]}>
        <AppText variant="captionStrong">{t('reference.chart.inputUnit')}</AppText>
        <RadioPills
          accent="blue"
          label={t('reference.chart.inputUnit')}
          choices={READING_UNITS.map(value => ({
            value,
            label: t(`reference.chart.unit.${value}`),
          }))}
          value={input.unit}
          minPillWidth={isInline ? MIN_TOUCH_SIZE : '30%'}
          onChange={unit => onChange({ ...input, unit })}
        />
      </View>
      <View style={isInline && styles.field}>
        <TextField
          label={t(`reference.chart.field.${input.unit}`)}
          value={input.text}
          onChangeText={text => onChange({ ...input, text })}
          inputMode="decimal"
          returnKeyType="done"
          errorMessage={getErrorMessage()}
          rightIcon={signButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md },
  field: { flex: 1 },
  inlineUnits: { width: INLINE_UNITS_WIDTH },
  row: { flexDirection: 'row', gap: spacing.sm },
  units: { gap: spacing.xs },
});
