import { screen } from '@testing-library/react-native';

import {
  changeSetting,
  doubleTapControl,
  getShownXp,
  pressButton,
  queryButton,
  queryHeading,
  startMock,
  submitIncompleteMock,
} from '../support/actions';
import { rotateToLandscape } from '../support/device';
import { buildMockInProgress, buildSubmittedMock } from '../support/fixtureHistory';
import { fixturePack } from '../support/fixturePack';
import { launchApp, launchPaidApp } from '../support/launchApp';
import { openMockResult } from '../support/mockActions';

describe('starting a mock', () => {
  it('lists the visible sections, without the Universal mock for another target', async () => {
    await launchPaidApp({ settings: { target: 't2' } });

    await pressButton('Mock Exams');

    const titles = screen.getAllByText(/ mock$/).map(title => title.props.children);
    expect(titles).toEqual(['Core mock', 'Type II mock']);
  });

  it('opens the free attempt, and not the Paywall, for a double tap', async () => {
    await launchApp();
    await pressButton('Mock Exams');
    await pressButton(/^Core mock/);

    await doubleTapControl('button', 'Start mock');

    expect(screen.getByText('Question 1 of 25')).toBeOnTheScreen();
  });

  it('is unavailable for a section with 24 valid questions, and for Universal', async () => {
    const contentPack = { ...fixturePack, questions: fixturePack.questions.slice(0, -6) };
    await launchPaidApp({ contentPack });

    await pressButton('Mock Exams');

    expect(screen.getAllByText(/^Unavailable/)).toHaveLength(2);
    expect(queryButton(/^(Type III|Universal) mock/)).toBeNull();
  });
});

describe('starting over', () => {
  beforeEach(async () => {
    await launchPaidApp({
      events: [...buildMockInProgress('core', 3), ...buildMockInProgress('t1', 5)],
    });
    await pressButton('Mock Exams');
    await pressButton(/^Core mock/);
  });

  it('asks first', () => {
    expect(screen.getByText(/Starting over discards its answers/)).toBeOnTheScreen();
  });

  it('keeps the attempt on Resume', async () => {
    await pressButton('Resume');

    expect(screen.getByText('Question 4 of 25')).toBeOnTheScreen();
  });

  it('keeps the dialog open through rotation', async () => {
    await rotateToLandscape();

    expect(queryButton('Start over')).toBeOnTheScreen();
  });

  it('abandons only the attempt of the same section', async () => {
    await pressButton('Start over');

    await pressButton('Close');
    expect(queryButton(/^Core mock/)).toHaveTextContent(/0 of 25 answered/);
    expect(queryButton(/^Type I mock/)).toHaveTextContent(/5 of 25 answered/);
  });

  it('scores nothing for the abandoned attempt', async () => {
    await pressButton('Start over');

    await pressButton('Close');
    expect(queryHeading('No attempts yet')).toBeOnTheScreen();
    await pressButton('Back');
    expect(getShownXp()).toBe(0);
  });
});

describe('a mock result', () => {
  it('starts Weak Spots with the unanswered questions on Retry missed', async () => {
    await openMockResult(buildSubmittedMock('core', [20]));

    await pressButton('Retry missed');

    expect(screen.getByText('5 left')).toBeOnTheScreen();
  });

  it('links a missed unit to its lesson', async () => {
    await openMockResult(buildSubmittedMock('core', [0]));

    await pressButton(/^Unit core-beta/);

    expect(queryHeading('Lesson core-beta 1')).toBeOnTheScreen();
  });

  it('names no card for a section mock', async () => {
    await openMockResult(buildSubmittedMock('core', [25]));

    expect(queryHeading('You passed')).toBeOnTheScreen();
    expect(screen.queryByText(/would earn/)).toBeNull();
  });

  it('notes the open-book pass mark for Type I', async () => {
    await openMockResult(buildSubmittedMock('t1', [18]));

    expect(screen.getByText(/open-book.*21 of 25/)).toBeOnTheScreen();
  });

  it.each([
    [[18, 18, 18, 18], 'Universal passed', /would earn the Universal card/],
    [[18, 18, 18, 17], '3 of 4 passed', /would earn Type I and Type II\./],
    [[18, 17, 17, 18], '2 of 4 passed', /would earn Type III\./],
    [[17, 25, 25, 25], '3 of 4 passed', /would earn no card/],
    [[25, 17, 17, 17], '1 of 4 passed', /would earn no card/],
  ])('names the card for Universal scores %j', async (scores, expectedTitle, expectedCard) => {
    await openMockResult(buildSubmittedMock('universal', scores));

    expect(queryHeading(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByText(expectedCard)).toBeOnTheScreen();
  });
});

describe('the Mock Exams screen', () => {
  it('stays open after a double tap on the Close of a session', async () => {
    await launchPaidApp();
    await startMock('Core');

    await doubleTapControl('button', 'Close');

    expect(queryHeading('Mock Exams')).toBeOnTheScreen();
  });

  it('lists an earlier Universal attempt under another target', async () => {
    await launchPaidApp();
    await startMock('Universal');
    await submitIncompleteMock();
    await pressButton('Back');
    await pressButton('Back');

    await changeSetting(/^Type III/);
    await pressButton('Mock Exams');

    expect(queryButton(/^Universal mock.*Fail$/)).toBeOnTheScreen();
  });
});
