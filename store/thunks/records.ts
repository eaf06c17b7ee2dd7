import {
  type Backup,
  type BackupFault,
  MAX_BACKUP_BYTES,
  parseBackup,
  serializeBackup,
} from '../../database/backup';
import { DEFAULT_SETTINGS } from '../../domain/types/settings';
import { selectSettings } from '../selectors/base';
import { recordsReplaced } from '../slices/recordsReplaced';
import type { AppThunk } from '../types';
import { readEventContext } from './events';

export type PickedBackup = { backup: Backup } | { fault: BackupFault | 'tooLarge' };

/** Deletes every record but the entitlement. On a rejection nothing has changed. */
export function resetProgress(): AppThunk<Promise<void>> {
  return async (dispatch, _, { database, services }) => {
    const progress = await database.replaceRecords(null, []);
    const settings = { ...DEFAULT_SETTINGS, locale: services.getDeviceLocale() };
    dispatch(recordsReplaced({ isOnboarded: false, settings, progress }));
  };
}

/** Shares a backup file. `damagedCount` is the number of unreadable events that it left out. */
export function exportBackup(): AppThunk<Promise<{ damagedCount: number }>> {
  return async (dispatch, getState, { database, services }) => {
    const { at: exportedAt, date } = dispatch(readEventContext());
    const { events, damagedCount } = await database.readEvents(getState().progress.eventCount);
    const text = serializeBackup({ exportedAt, settings: selectSettings(getState()), events });
    await services.backupFiles.shareFile(`subcool-608-${date}.json`, text);
    return { damagedCount };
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
export function restoreBackup({ settings, events }: Backup): AppThunk<Promise<void>> {
  return async (dispatch, _, { database }) => {
    const progress = await database.replaceRecords(settings, events);
    dispatch(recordsReplaced({ isOnboarded: true, settings, progress }));
  };
}
