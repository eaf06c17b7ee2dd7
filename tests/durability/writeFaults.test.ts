import {
  answerQuestion,
  buildBackup,
  createLearnerValues,
  dispatchAnswers,
} from './support/builders';
import {
  expectRelaunchToMatch,
  KEY_PREFIX,
  launchSession,
  listKeyPrefixes,
  loadRecords,
  type Session,
} from './support/session';
import { PRODUCT_IDS } from '../../services/billing/BillingService';
import { purchaseProduct } from '../../store/thunks/billing';
import { resetProgress, restoreBackup } from '../../store/thunks/records';
import { TEST_START_TIME } from '../support/createTestServices';

let session: Session;

beforeEach(async () => {
  jest.useFakeTimers({ now: TEST_START_TIME });
  const values = await createLearnerValues();
  values.delete('entitlement');
  session = await launchSession(values);
});

describe('a full disk with 60 unsaved answers', () => {
  beforeEach(async () => {
    session.storage.faults.capacityBytes = 0;
    dispatchAnswers(session, 60);
    await session.flushWrites();
  });

  it('reports the failure', () => {
    expect(session.getState().notices.hasWriteFailed).toBe(true);
  });

  it('keeps the answers in memory', () => {
    expect(session.getState().progress.profile.xp).toBe(3100);
  });

  it('keeps every earlier answer through a kill', async () => {
    expect((await loadRecords(session.storage.values)).progress.profile.xp).toBe(2500);
  });

  it('saves the answers within 5 s of space being freed', async () => {
    session.storage.faults.capacityBytes = Infinity;
    await jest.advanceTimersByTimeAsync(5000);

    expect(session.getState().notices.hasWriteFailed).toBe(false);
    expect((await loadRecords(session.storage.values)).progress.profile.xp).toBe(3100);
  });

  it('lets Reset free the space, and never writes the unsaved answers', async () => {
    await session.dispatch(resetProgress());
    await jest.advanceTimersByTimeAsync(5000);

    expect([...session.storage.values.keys()]).toEqual(['activeGeneration']);
    expect(session.getState().notices.hasWriteFailed).toBe(false);
  });

  it('saves an unsaved purchase as soon as Reset has freed the space', async () => {
    session.storage.faults.capacityBytes = 1000;
    await session.dispatch(purchaseProduct(PRODUCT_IDS.lifetime));

    await session.dispatch(resetProgress());
    await jest.advanceTimersByTimeAsync(0);

    expect((await loadRecords(session.storage.values)).entitlement.tier).toBe('lifetime');
  });
});

it('writes no snapshot of events that the log failed to save', async () => {
  session.storage.faults.unwritableKeys = /events/;
  dispatchAnswers(session, 30);
  await session.flushWrites();

  expect((await loadRecords(session.storage.values)).progress.eventCount).toBe(250);
});

it('loses nothing and reports nothing when only the snapshot cannot be written', async () => {
  session.storage.faults.unwritableKeys = /snapshot/;
  dispatchAnswers(session, 30);

  await expectRelaunchToMatch(session);
  expect(session.getState().notices.hasWriteFailed).toBe(false);
});

const restoreAction = restoreBackup(buildBackup());
const appliedSwitchFault = { unwritableKeys: /^activeGeneration/, appliesRejectedWrites: true };

it.each([
  ['a restore on a full disk', restoreAction, { capacityBytes: 0 }],
  ['a restore that fails inside multiSet', restoreAction, { unwritableKeys: /events\/1/ }],
  ['a restore whose switch fails', restoreAction, { unwritableKeys: /^activeGeneration/ }],
  ['a restore whose rejected switch takes effect', restoreAction, appliedSwitchFault],
  ['a Reset when every write fails', resetProgress(), { unwritableKeys: /./ }],
  ['a Reset whose rejected switch takes effect', resetProgress(), appliedSwitchFault],
])('changes nothing after %s', async (_, action, faults) => {
  const expectedRecords = session.getRecords();
  Object.assign(session.storage.faults, faults);

  await expect(session.dispatch(action)).rejects.toThrow(/at key|writing key/);
  await session.flushWrites();

  expect(session.getRecords()).toEqual(expectedRecords);
  await expectRelaunchToMatch(session);
});

it('frees the space that a failed restore used', async () => {
  session.storage.faults.unwritableKeys = /events\/1/;

  await expect(session.dispatch(restoreAction)).rejects.toThrow('writing key');
  await session.flushWrites();

  expect(listKeyPrefixes(session.storage.values)).toEqual([KEY_PREFIX]);
});

describe('an action dispatched while the records are replaced', () => {
  it.each([
    ['a restore', restoreAction],
    ['Reset', resetProgress()],
  ])(
    'leaves the stored state equal to the live state at each microtask of %s',
    async (_, action) => {
      let isFinished = false;
      for (let tickCount = 0; !isFinished; tickCount += 1) {
        const trialSession = await launchSession(session.storage.values);
        let isSettled = false;
        const replacement = trialSession.dispatch(action).then(() => (isSettled = true));
        for (let tick = 0; tick < tickCount; tick += 1) await Promise.resolve();
        isFinished = isSettled;

        trialSession.dispatch(answerQuestion());
        await replacement;

        await expectRelaunchToMatch(trialSession);
      }
    },
  );

  it('is kept when the replacement fails', async () => {
    session.storage.faults.unwritableKeys = /^activeGeneration/;

    const replacement = session.dispatch(restoreAction);
    session.dispatch(answerQuestion());
    await expect(replacement).rejects.toThrow('activeGeneration');
    await session.flushWrites();

    expect((await loadRecords(session.storage.values)).progress.profile.xp).toBe(2510);
  });

  it('is kept when it is a purchase', async () => {
    await Promise.all([
      session.dispatch(restoreAction),
      session.dispatch(purchaseProduct(PRODUCT_IDS.lifetime)),
    ]);
    await session.flushWrites();

    expect((await loadRecords(session.storage.values)).entitlement.tier).toBe('lifetime');
  });
});
