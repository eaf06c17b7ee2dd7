import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { RadioPills } from '../../../components/RadioPills';
import { Row, Stack } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../consts/layout';
import { usePalette } from '../../../hooks/usePalette';

type Props = { refrigerantIds: string[]; value: string; onChange: (refrigerantId: string) => void };

/** Expands inline, because the exam tools sheet that holds it is already a modal. */
export function RefrigerantPicker({ refrigerantIds, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { outline } = usePalette();
  const [isExpanded, setIsExpanded] = useState(false);

  function selectRefrigerant(refrigerantId: string): void {
    setIsExpanded(false);
    onChange(refrigerantId);
  }

  return (
    <Stack gap="sm">
      <Touchable
        aria-label={t('reference.chart.selectedRefrigerant', { refrigerant: value })}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[styles.field, { borderColor: outline }]}
      >
        <Row spread wrap>
          <AppText tone="secondary">{t('reference.chart.refrigerant')}</AppText>
          <Row>
            <AppText variant="number">{value}</AppText>
            <Icon icon={isExpanded ? ChevronUpIcon : ChevronDownIcon} tone="secondary" />
          </Row>
        </Row>
      </Touchable>
      {isExpanded && (
        <RadioPills
          accent="blue"
          minPillWidth="30%"
          label={t('reference.chart.refrigerant')}
          choices={refrigerantIds.map(id => ({ value: id, label: id }))}
          value={value}
          onChange={selectRefrigerant}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  field: {
    borderRadius: radii.dialog,
    borderWidth: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
  },
});
