import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { StoredValues } from './session';

function readFixtureFile(schemaVersion: number, fileName: string) {
  return readFileSync(
    join(__dirname, `../../fixtures/formats/v${schemaVersion}`, fileName),
    'utf8',
  );
}

export function readFixtureValues(schemaVersion: number): StoredValues {
  return new Map(Object.entries(JSON.parse(readFixtureFile(schemaVersion, 'storage.json'))));
}

export function readFixtureBackup(schemaVersion: number) {
  return readFixtureFile(schemaVersion, 'backup.json');
}
