import { screen } from '@testing-library/react-native';

import { buildPackWithout, createLearnerValues, storeCoreMock } from './support/builders';
import { launchAppOnValues } from './support/launchAppOnValues';
import { KEY_PREFIX, replaceLine, type StoredValues } from './support/session';
import {
  confirmReset,
  getShownXp,
  pressButton,
  pressRadio,
  startPractice,
} from '../support/actions';
import { advanceTime } from '../support/device';
import { CORRECT_OPTION } from '../support/fixturePack';
import { relaunchApp } from '../support/launchApp';

const WRITE_NOTICE = 'Progress is not being saved';
const DAMAGE_NOTICE = 'Some saved data was damaged';

let values: StoredValues;

beforeEach(async () => {
  values = await createLearnerValues();
});

describe('a full disk', () => {
  async function answerOnFullDisk() {
    const app = await launchAppOnValues(values, { faults: { capacityBytes: 0 } });
    await startPractice();
    await pressRadio(CORRECT_OPTION);
    return app;
  }

  it('shows a notice above the feedback for the unsaved answer', async () => {
    await answerOnFullDisk();

    expect(screen.getByText(WRITE_NOTICE)).toBeOnTheScreen();
    expect(screen.getByText(/^Explanation of/)).toBeOnTheScreen();
  });

  it('saves the answer on Retry once space is free', async () => {
    const { services, faults } = await answerOnFullDisk();

    faults.capacityBytes = Infinity;
    await pressButton('Retry');

    await relaunchApp(services);
    expect(getShownXp()).toBe(2510);
  });

  it('clears the notice on Retry once space is free', async () => {
    const { faults } = await answerOnFullDisk();

    faults.capacityBytes = Infinity;
    await pressButton('Retry');

    expect(screen.queryByText(WRITE_NOTICE)).not.toBeOnTheScreen();
  });

  it('completes Reset', async () => {
    await launchAppOnValues(values, { faults: { capacityBytes: 0 } });

    await confirmReset();

    expect(screen.getByRole('button', { name: 'Start studying' })).toBeOnTheScreen();
  });

  it('says that Reset changed nothing when every write fails', async () => {
    const expectedValues = new Map(values);
    await launchAppOnValues(values, { faults: { unwritableKeys: /./ } });

    await confirmReset();

    expect(screen.getByText(/nothing was changed/)).toBeOnTheScreen();
    expect(values).toEqual(expectedValues);
  });
});

describe('a failing read', () => {
  it('shows the failure again when Retry also fails', async () => {
    await launchAppOnValues(values, { faults: { unreadableKeys: /./ } });

    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: 'Your progress did not open' })).toBeOnTheScreen();
  });

  it('opens all the progress when Retry succeeds', async () => {
    const { faults } = await launchAppOnValues(values, { faults: { unreadableKeys: /events/ } });

    faults.unreadableKeys = undefined;
    await pressButton('Retry');

    expect(getShownXp()).toBe(2500);
  });
});

it('shows a waiting screen after 2 s of slow reads, then Home', async () => {
  await launchAppOnValues(values, { faults: { readDelayMs: 5000 } });

  await advanceTime(2000);
  expect(screen.getByRole('heading', { name: 'Opening your progress' })).toBeOnTheScreen();

  await advanceTime(15_000);
  expect(getShownXp()).toBe(2500);
});

it('asks for an app update when the data has a newer schemaVersion', async () => {
  values.set('activeGeneration', '{"schemaVersion":99}');

  await launchAppOnValues(values);

  expect(screen.getByRole('heading', { name: 'Update the app' })).toBeOnTheScreen();
});

describe('a damaged record', () => {
  it.each(['activeGeneration', 'entitlement', `${KEY_PREFIX}events/2`])(
    'at %s shows a notice above the intact progress',
    async key => {
      await launchAppOnValues(values.set(key, '{'));

      expect(screen.getByText(DAMAGE_NOTICE)).toBeOnTheScreen();
      expect(getShownXp()).toBe(2500);
    },
  );

  it('in the snapshot shows all the progress and no notice', async () => {
    await launchAppOnValues(values.set(`${KEY_PREFIX}snapshot`, '{'));

    expect(screen.queryByText(DAMAGE_NOTICE)).not.toBeOnTheScreen();
    expect(getShownXp()).toBe(2500);
  });

  it('in the settings repeats Onboarding under a notice and keeps the progress', async () => {
    await launchAppOnValues(values.set(`${KEY_PREFIX}settings`, '{'));
    expect(screen.getByText(DAMAGE_NOTICE)).toBeOnTheScreen();

    await pressButton('Start studying');

    expect(getShownXp()).toBe(2500);
  });

  it('has a notice that Dismiss removes', async () => {
    await launchAppOnValues(values.set('entitlement', '{'));

    await pressButton('Dismiss');

    expect(screen.queryByText(DAMAGE_NOTICE)).not.toBeOnTheScreen();
  });
});

describe('a stored mock attempt', () => {
  async function openPastAttempt() {
    await pressButton('Mock Exams');
    await pressButton(/18\/25/);
  }

  it('shows its score and a notice when its event is damaged', async () => {
    const mock = await storeCoreMock('submitted');
    replaceLine(mock.values, `${KEY_PREFIX}events/0`, -1, '{');
    await launchAppOnValues(mock.values);

    await openPastAttempt();

    expect(screen.getByText(/Your score is safe/)).toBeOnTheScreen();
  });

  it('resumes with a notice in place of a question that a content update removed', async () => {
    const mock = await storeCoreMock('in_progress');
    const openQuestionId = mock.attempt.questionIds[18]!;
    await launchAppOnValues(mock.values, { contentPack: buildPackWithout(openQuestionId) });

    await pressButton(/Continue Core mock/);

    expect(screen.getByText('Question removed')).toBeOnTheScreen();
  });

  it('is reviewed with a notice in place of a question that a content update removed', async () => {
    const mock = await storeCoreMock('submitted');
    const firstQuestionId = mock.attempt.questionIds[0]!;
    await launchAppOnValues(mock.values, { contentPack: buildPackWithout(firstQuestionId) });

    await openPastAttempt();
    await pressButton('Review answers');

    expect(screen.getByText('Question 1 · Question removed')).toBeOnTheScreen();
  });
});
