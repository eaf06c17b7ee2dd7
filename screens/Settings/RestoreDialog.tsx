import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecordsOperation } from './useRecordsOperation';
import { Notice } from '../../components/Notice';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { StatRow } from '../../components/StatRow';
import type { Backup } from '../../database/backup';
import { summarizeEvents } from '../../domain/summarizeEvents';
import { useAppDispatch } from '../../store/hooks';
import { restoreBackup } from '../../store/thunks/records';

type Props = { backup: Backup; onRestored: () => void; onCancel: () => void };

export function RestoreDialog({ backup, onRestored, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [status, runRestore] = useRecordsOperation('restoreBackup');
  const summary = useMemo(() => summarizeEvents(backup.events), [backup]);
  const stats = (['answerCount', 'lessonCount', 'mockCount'] as const).map(name => ({
    label: t(`records.restore.${name}`),
    value: t('common.number', { number: summary[name] }),
  }));

  return (
    <ConfirmDialog
      title={t('records.restore.question')}
      message={t('records.restore.description', {
        date: new Date(backup.exportedAt),
        target: t(`common.exam.${backup.settings.target}`),
      })}
      confirmTitle={t('records.restore.confirm')}
      isBusy={status === 'running'}
      onConfirm={() => runRestore(() => dispatch(restoreBackup(backup)).then(onRestored))}
      onCancel={onCancel}
    >
      <StatRow stats={stats} />
      <Notice accent="orange" message={t('records.restore.warning')} />
      {status === 'failed' && <Notice isAlert accent="red" message={t('records.replaceFailed')} />}
    </ConfirmDialog>
  );
}
