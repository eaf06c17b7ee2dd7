import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import DownloadIcon from 'lucide-react-native/icons/download';
import TrashIcon from 'lucide-react-native/icons/trash';
import UploadIcon from 'lucide-react-native/icons/upload';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ResetDialog } from './ResetDialog';
import { RestoreDialog } from './RestoreDialog';
import { useRecordsOperation } from './useRecordsOperation';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { TitledSection } from '../../components/TitledSection';
import { MAX_BACKUP_MEGABYTES } from '../../database/backup';
import { useAppDispatch } from '../../store/hooks';
import {
  exportBackup,
  type ExportResult,
  pickBackup,
  type PickedBackup,
} from '../../store/thunks/records';
import type { AppThunk } from '../../store/types';

type Outcome = PickedBackup | ExportResult | { isRestored: true };

function OutcomeNotice({ outcome }: { outcome: Outcome }): ReactElement | null {
  const { t } = useTranslation();
  if ('fault' in outcome) {
    return (
      <Notice
        isAlert
        accent="red"
        title={t('records.restore.refused')}
        message={t(`records.restore.fault.${outcome.fault}`, { megabytes: MAX_BACKUP_MEGABYTES })}
      />
    );
  }
  if ('isRestored' in outcome) {
    return (
      <Notice isAlert accent="green" icon={CircleCheckIcon} title={t('records.restore.done')} />
    );
  }
  if ('isTooLarge' in outcome) {
    const message = t('records.export.tooLarge', { megabytes: MAX_BACKUP_MEGABYTES });
    return <Notice isAlert accent="red" message={message} />;
  }
  if ('corruptCount' in outcome && outcome.corruptCount > 0) {
    return (
      <Notice
        isAlert
        accent="orange"
        message={t('records.export.incomplete', { count: outcome.corruptCount })}
      />
    );
  }
  return null;
}

export function RecordsSettings(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [status, runTransfer] = useRecordsOperation('transferBackup');
  const [direction, setDirection] = useState<'export' | 'restore'>('export');
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const [isResetOpen, setIsResetOpen] = useState(false);

  function getTransferRowProps(
    rowDirection: typeof direction,
    transfer: AppThunk<Promise<Outcome | null>>,
  ): ComponentProps<typeof ListRow> {
    return {
      title: t(`records.${rowDirection}.title`),
      subtitle: t(
        status === 'running' && direction === rowDirection
          ? 'records.working'
          : `records.${rowDirection}.hint`,
      ),
      disabled: status === 'running',
      onPress: () => {
        setDirection(rowDirection);
        setOutcome(null);
        void runTransfer(() => dispatch(transfer).then(setOutcome));
      },
    };
  }

  return (
    <TitledSection title={t('records.title')}>
      {status === 'failed' && (
        <Notice isAlert accent="red" message={t(`records.${direction}.failed`)} />
      )}
      {outcome && <OutcomeNotice outcome={outcome} />}
      <RowGroup>
        <ListRow
          leading={{ icon: UploadIcon, accent: 'teal' }}
          {...getTransferRowProps('export', exportBackup())}
        />
        <ListRow
          leading={{ icon: DownloadIcon, accent: 'teal' }}
          {...getTransferRowProps('restore', pickBackup())}
        />
        <ListRow
          leading={{ icon: TrashIcon, accent: 'red' }}
          tone="red"
          title={t('records.reset.title')}
          disabled={status === 'running'}
          onPress={() => setIsResetOpen(true)}
        />
      </RowGroup>
      {outcome && 'backup' in outcome && (
        <RestoreDialog
          backup={outcome.backup}
          onRestored={() => setOutcome({ isRestored: true })}
          onCancel={() => setOutcome(null)}
        />
      )}
      {isResetOpen && <ResetDialog onClose={() => setIsResetOpen(false)} />}
    </TitledSection>
  );
}
