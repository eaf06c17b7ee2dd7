import { screen } from '@testing-library/react-native';

import {
  buildAnswerEvents,
  buildBackup,
  buildOversizedLog,
  createLearnerValues,
} from './support/builders';
import { readFixtureBackup } from './support/formatFixtures';
import { launchAppOnValues } from './support/launchAppOnValues';
import { createStoredValues, KEY_PREFIX, loadRecords, type StoredValues } from './support/session';
import { serializeBackup } from '../../database/backup';
import { getSchemaVersion, MIGRATIONS } from '../../database/migrations';
import type { PickedFile } from '../../services/backupFiles/BackupFileService';
import { getShownXp, pressButton } from '../support/actions';
import { LIFETIME_ENTITLEMENT } from '../support/createTestServices';
import { relaunchApp } from '../support/launchApp';

const BACKUP_TEXT = serializeBackup(buildBackup());

let values: StoredValues;
let initialValues: StoredValues;

beforeEach(async () => {
  values = await createLearnerValues();
  initialValues = new Map(values);
});

function buildFile(text: string, sizeBytes = text.length): PickedFile {
  return { sizeBytes, readText: jest.fn().mockResolvedValue(text) };
}

async function openSettings(shareFile: jest.Mock, file: PickedFile | null) {
  const backupFiles = { shareFile, pickFile: async () => file };
  const app = await launchAppOnValues(values, { services: { backupFiles } });
  await pressButton('Settings');
  return app;
}

async function exportFile(shareFile = jest.fn()) {
  await openSettings(shareFile, null);
  await pressButton(/^Back up progress/);
  return shareFile;
}

async function pickFile(file: PickedFile | null) {
  const app = await openSettings(jest.fn(), file);
  await pressButton(/^Restore a backup/);
  return app;
}

describe('export', () => {
  it('shares one dated, versioned JSON file without the entitlement', async () => {
    const shareFile = await exportFile();

    expect(shareFile.mock.calls).toEqual([['subcool-608-2027-03-10.json', expect.any(String)]]);
    expect(JSON.parse(shareFile.mock.calls[0][1])).toEqual({
      format: 'subcool-608-backup',
      schemaVersion: getSchemaVersion(MIGRATIONS),
      exportedAt: '2027-03-10T17:00:00.000Z',
      settings: expect.objectContaining({ target: 'universal', dailyGoal: 20 }),
      events: buildAnswerEvents(250),
    });
  });

  it('says how many damaged records it left out', async () => {
    values.set(`${KEY_PREFIX}events/0`, '{');

    await exportFile();

    expect(screen.getByText(/^100 damaged records could not be read/)).toBeOnTheScreen();
  });

  it('reports a file that could not be shared', async () => {
    await exportFile(jest.fn().mockRejectedValue(new Error('No space left on device')));

    expect(screen.getByText(/^The backup could not be made/)).toBeOnTheScreen();
  });

  it('shares no file that a restore would refuse as over 50 MB', async () => {
    values = await createStoredValues({ events: buildOversizedLog() });

    const shareFile = await exportFile();

    expect(screen.getByText(/over the 50 MB limit/)).toBeOnTheScreen();
    expect(shareFile.mock.calls.length).toBe(0);
  });
});

describe('preview', () => {
  it('shows the date, target and counts of the backup', async () => {
    await pickFile(buildFile(readFixtureBackup(1)));

    expect(screen.getByText('Saved on March 10, 2027, studying for Type II.')).toBeOnTheScreen();
    expect(screen.getByText('Answers').parent).toHaveTextContent('60Answers');
    expect(screen.getByText('Lessons').parent).toHaveTextContent('2Lessons');
    expect(screen.getByText('Mocks').parent).toHaveTextContent('1Mocks');
  });

  it('changes nothing on Cancel', async () => {
    await pickFile(buildFile(BACKUP_TEXT));

    await pressButton('Cancel');

    expect(screen.queryByText('Restore this backup?')).not.toBeOnTheScreen();
    expect(values).toEqual(initialValues);
  });

  it('does not appear, nor does an error, when the picker is closed', async () => {
    await pickFile(null);

    expect(
      screen.queryByText(/Restore this backup|Nothing was restored|could not/),
    ).not.toBeOnTheScreen();
  });

  it('appears for a file of exactly 50 MB', async () => {
    await pickFile(buildFile(BACKUP_TEXT, 50_000_000));

    expect(screen.getByRole('heading', { name: 'Restore this backup?' })).toBeOnTheScreen();
  });
});

describe('restore', () => {
  it('replaces the progress on screen', async () => {
    await pickFile(buildFile(BACKUP_TEXT));

    await pressButton('Restore');

    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
    await pressButton('Back');
    expect(getShownXp()).toBe(1200);
  });

  it('stores a file re-saved with a byte-order mark, indentation and CRLF', async () => {
    const text = JSON.stringify(JSON.parse(BACKUP_TEXT), null, 4).replaceAll('\n', '\r\n');
    const { services } = await pickFile(buildFile(`\uFEFF${text}`));

    await pressButton('Restore');
    await relaunchApp(services);

    expect(getShownXp()).toBe(1200);
  });

  it('keeps the entitlement of the device', async () => {
    await pickFile(buildFile(BACKUP_TEXT));

    await pressButton('Restore');

    expect((await loadRecords(values)).entitlement.tier).toBe('lifetime');
  });

  it('ignores an entitlement that was added to the file', async () => {
    values = await createStoredValues();
    const text = JSON.stringify({ ...JSON.parse(BACKUP_TEXT), entitlement: LIFETIME_ENTITLEMENT });
    await pickFile(buildFile(text));

    await pressButton('Restore');

    expect((await loadRecords(values)).entitlement.tier).toBe('free');
  });

  it('says that nothing changed on a full disk', async () => {
    const { faults } = await pickFile(buildFile(BACKUP_TEXT));
    faults.capacityBytes = 0;

    await pressButton('Restore');

    expect(screen.getByText(/nothing was changed/)).toBeOnTheScreen();
    expect(values).toEqual(initialValues);
  });
});

describe('refusal', () => {
  it.each([
    ['an empty file', buildFile(''), /^The file is empty/],
    ['a truncated file', buildFile(BACKUP_TEXT.slice(0, -40)), /is cut off/],
    ['a foreign file', buildFile('{"cards":[]}'), /is not a Subcool 608 backup/],
    [
      'a UTF-16 file',
      buildFile(Buffer.from(BACKUP_TEXT, 'utf16le').toString()),
      /other than UTF-8/,
    ],
    ['a newer file', buildFile(BACKUP_TEXT.replace('"schemaVersion":', '$&9')), /newer version/],
    ['a damaged event', buildFile(BACKUP_TEXT.replace('"correct":true,', '')), /are damaged/],
    [
      'an unreadable file',
      { sizeBytes: 1, readText: () => Promise.reject(new Error('I/O error')) },
      /could not be opened/,
    ],
  ])('names the cause for %s and changes nothing', async (_, file, expectedMessage) => {
    await pickFile(file);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(values).toEqual(initialValues);
  });

  it('names the limit for a file over 50 MB without reading it', async () => {
    const file = buildFile(BACKUP_TEXT, 50_000_001);

    await pickFile(file);

    expect(screen.getByText(/is over 50 MB/)).toBeOnTheScreen();
    expect(file.readText).not.toHaveBeenCalled();
  });
});
