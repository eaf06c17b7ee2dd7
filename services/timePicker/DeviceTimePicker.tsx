import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import type { TimePickerProps } from './TimePickerProps';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { formatTimeOfDay, parseTimeOfDay } from '../../domain/timeOfDay';

/** Android's picker is a system dialog, opened imperatively. */
function AndroidTimePicker({ initialTime, onConfirm, onCancel }: TimePickerProps): null {
  const { t } = useTranslation();
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      value: parseTimeOfDay(initialTime),
      positiveButton: { label: t('common.save') },
      negativeButton: { label: t('common.cancel') },
      onValueChange: (_, date) => onConfirm(formatTimeOfDay(date)),
      onDismiss: onCancel,
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

/** The iOS picker is a view, so it needs a dialog around it. */
function IosTimePicker({ title, initialTime, onConfirm, onCancel }: TimePickerProps): ReactElement {
  const { t, i18n } = useTranslation();
  const [date, setDate] = useState(() => parseTimeOfDay(initialTime));
  return (
    <ConfirmDialog
      title={title}
      confirmTitle={t('common.save')}
      onConfirm={() => onConfirm(formatTimeOfDay(date))}
      onCancel={onCancel}
    >
      <DateTimePicker
        testID="time-picker"
        mode="time"
        display="spinner"
        locale={i18n.language}
        value={date}
        onValueChange={(_, pickedDate) => setDate(pickedDate)}
        style={styles.picker}
      />
    </ConfirmDialog>
  );
}

export const DeviceTimePicker = Platform.OS === 'android' ? AndroidTimePicker : IosTimePicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
