import { z } from 'zod';

import { createRecordDecoder, getSchemaVersion, type Migration, MIGRATIONS } from './migrations';
import { parseJson } from './parseJson';
import { versionedSchema } from './schemas';
import type { ProgressEvent } from '../domain/types/events';
import type { Settings } from '../domain/types/settings';

export const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

const BACKUP_FORMAT = 'subcool-608-backup';

const formatSchema = z.object({ format: z.literal(BACKUP_FORMAT) });
const envelopeSchema = versionedSchema.extend({
  exportedAt: z.iso.datetime(),
  settings: z.unknown(),
  events: z.array(z.unknown()),
});

/** A backup never holds the entitlement: only the store can grant one. */
export type Backup = { exportedAt: string; settings: Settings; events: ProgressEvent[] };

export type BackupFault = 'empty' | 'unknownFormat' | 'truncated' | 'newerVersion' | 'corrupt';

type BackupParseResult = { backup: Backup } | { fault: BackupFault };

export function serializeBackup(backup: Backup): string {
  const schemaVersion = getSchemaVersion(MIGRATIONS);
  return JSON.stringify({ format: BACKUP_FORMAT, schemaVersion, ...backup });
}

function isBackupFragment(text: string): boolean {
  return text.includes(BACKUP_FORMAT) || JSON.stringify({ format: BACKUP_FORMAT }).startsWith(text);
}

export function parseBackup(
  fileText: string,
  migrations: readonly Migration[] = MIGRATIONS,
): BackupParseResult {
  // `trim` also removes a byte-order mark.
  const text = fileText.trim();
  if (text === '') return { fault: 'empty' };

  const json = parseJson(text);
  if (json === undefined) return { fault: isBackupFragment(text) ? 'truncated' : 'unknownFormat' };
  if (!formatSchema.safeParse(json).success) return { fault: 'unknownFormat' };

  const storedVersion = versionedSchema.safeParse(json).data?.schemaVersion ?? 0;
  if (storedVersion > getSchemaVersion(migrations)) return { fault: 'newerVersion' };

  const envelope = envelopeSchema.safeParse(json).data;
  if (!envelope) return { fault: 'corrupt' };

  const decoder = createRecordDecoder(storedVersion, migrations);
  const settings = decoder.decodeSettings(envelope.settings);
  const events = envelope.events.map(decoder.decodeEvent);
  if (!settings || !events.every(event => event !== undefined)) return { fault: 'corrupt' };
  return { backup: { exportedAt: envelope.exportedAt, settings, events } };
}
