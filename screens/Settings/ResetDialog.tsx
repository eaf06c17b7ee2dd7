import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecordsOperation } from './useRecordsOperation';
import { Notice } from '../../components/Notice';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { TextField } from '../../components/TextField';
import { useAppDispatch } from '../../store/hooks';
import { resetProgress } from '../../store/thunks/records';

/** The same in every language. */
const CONFIRMATION_WORD = 'RESET';

export function ResetDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [typedText, setTypedText] = useState('');
  const [status, runReset] = useRecordsOperation('resetProgress');
  return (
    <ConfirmDialog
      isDestructive
      title={t('records.reset.title')}
      message={t('records.reset.warning')}
      confirmTitle={t('records.reset.confirm')}
      isConfirmDisabled={typedText.trim().toUpperCase() !== CONFIRMATION_WORD}
      isBusy={status === 'running'}
      onConfirm={() => runReset(() => dispatch(resetProgress()))}
      onCancel={onClose}
    >
      <TextField
        label={t('records.reset.prompt', { word: CONFIRMATION_WORD })}
        autoCapitalize="characters"
        value={typedText}
        onChangeText={setTypedText}
      />
      {status === 'failed' && <Notice isAlert accent="red" message={t('records.replaceFailed')} />}
    </ConfirmDialog>
  );
}
