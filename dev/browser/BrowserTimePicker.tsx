import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { radii, spacing } from '../../consts/layout';
import { fonts } from '../../consts/typography';
import { usePalette } from '../../hooks/usePalette';
import type { TimePickerProps } from '../../services/timePicker/TimePickerProps';

export function BrowserTimePicker({
  title,
  initialTime,
  onConfirm,
  onCancel,
}: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { card, text, outline } = usePalette();
  const [time, setTime] = useState(initialTime);
  const inputStyle = {
    font: `20px ${fonts.regular}`,
    padding: spacing.md,
    color: text,
    background: card,
    border: `1px solid ${outline}`,
    borderRadius: radii.dialog,
  };
  return (
    <ConfirmDialog
      title={title}
      confirmTitle={t('common.save')}
      isConfirmDisabled={time === ''}
      onConfirm={() => onConfirm(time)}
      onCancel={onCancel}
    >
      <input
        type="time"
        aria-label={title}
        value={time}
        onChange={event => setTime(event.target.value)}
        style={inputStyle}
      />
    </ConfirmDialog>
  );
}
