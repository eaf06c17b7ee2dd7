import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../AppText';
import { ButtonRow } from '../ButtonRow';
import { PillButton } from '../PillButton';
import { Dialog } from './Dialog';

type Props = {
  title: string;
  message?: string;
  confirmTitle: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
};

export function ConfirmDialog({
  title,
  message,
  confirmTitle,
  isDestructive,
  isConfirmDisabled,
  isBusy,
  onConfirm,
  onCancel,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <ButtonRow>
      <PillButton
        variant="secondary"
        title={t('common.cancel')}
        disabled={isBusy}
        onPress={onCancel}
      />
      <PillButton
        variant={isDestructive ? 'destructive' : 'primary'}
        title={confirmTitle}
        disabled={isConfirmDisabled}
        loading={isBusy}
        onPress={onConfirm}
      />
    </ButtonRow>
  );

  function handleClose(): void {
    if (!isBusy) onCancel();
  }

  return (
    <Dialog title={title} onClose={handleClose} footer={footer}>
      {message !== undefined && <AppText>{message}</AppText>}
      {children}
    </Dialog>
  );
}
