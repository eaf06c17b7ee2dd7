import {
  type Backup,
  type BackupFault,
  MAX_BACKUP_BYTES,
  parseBackup,
  serializeBackup,
} from '../../database/backup';
import { reconcileSettings } from '../../database/reconcileSettings';
import { DEFAULT_SETTINGS } from '../../domain/types/settings';
import { selectSettings } from '../selectors/base';
import { recordsReplaced } from '../slices/recordsReplaced';
import type { AppThunk } from '../types';
import { readEventContext } from './events';

export type PickedBackup = { backup: Backup } | { fault: BackupFault | 'tooLarge' };

/** `corruptCount` is the number of unreadable events that the shared file leaves out. */
export type ExportResult = { corruptCount: number } | { isTooLarge: true };

/** Deletes every record but the entitlement. On a rejection nothing has changed. */
export function resetProgress(): AppThunk<Promise<void>> {
  return (dispatch, _, { database, services }) => {
    const settings = { ...DEFAULT_SETTINGS, locale: services.getDeviceLocale() };
    return database.replaceRecords(null, [], progress =>
      dispatch(recordsReplaced({ isOnboarded: false, settings, progress })),
    );
  };
}

/** Shares a backup file, unless it exceeds MAX_BACKUP_BYTES, which `pickBackup` rejects. */
export function exportBackup(): AppThunk<Promise<ExportResult>> {
  return async (dispatch, getState, { database, services }) => {
    const { at: exportedAt, date } = dispatch(readEventContext());
    const settings = selectSettings(getState());
    const { events, corruptCount } = await database.readEvents(getState().progress.eventCount);
    if (events.length === 0 && corruptCount > 0) {
      throw new Error(`All ${corruptCount} events of the log are unreadable`);
    }
    const text = serializeBackup({ exportedAt, settings, events });
    if (new TextEncoder().encode(text).length > MAX_BACKUP_BYTES) return { isTooLarge: true };
    await services.backupFiles.shareFile(`subcool-608-${date}.json`, text);
    return { corruptCount };
  };
}

/** Lets the learner pick a backup file and validates it. Resolves to null when none is picked. */
export function pickBackup(): AppThunk<Promise<PickedBackup | null>> {
  return async (_, __, { services }) => {
    const file = await services.backupFiles.pickFile();
    if (!file) return null;
    if (file.sizeBytes > MAX_BACKUP_BYTES) return { fault: 'tooLarge' };
    return parseBackup(await file.readText());
  };
}

/** Replaces progress and settings with those of `backup`. On a rejection nothing has changed. */
export function restoreBackup(backup: Backup): AppThunk<Promise<void>> {
  return (dispatch, _, { database }) =>
    database.replaceRecords(backup.settings, backup.events, progress => {
      const settings = reconcileSettings(backup.settings, progress);
      dispatch(recordsReplaced({ isOnboarded: true, settings, progress }));
    });
}
