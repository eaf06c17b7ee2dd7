import { screen } from '@testing-library/react-native';

import { type ProgressEvent } from '../../domain/types/events';
import {
  answerQuestions,
  getShownStem,
  getStatValue,
  pressButton,
  pressTab,
  queryButton,
  queryHeading,
} from '../support/actions';
import { rotateToLandscape } from '../support/device';
import { getDateAt } from '../support/domainBuilders';
import { buildAnswer, buildAnswers, buildSubmittedMock } from '../support/fixtureHistory';
import { launchApp, launchPaidApp } from '../support/launchApp';

/** One Core mock per entry of `correctCounts`, three days apart and ending today. */
function buildCoreMocks(...correctCounts: number[]) {
  return correctCounts.flatMap((correctCount, index) =>
    buildSubmittedMock('core', [correctCount], 3 * (correctCounts.length - 1 - index)),
  );
}

describe('Progress', () => {
  async function openProgress(events: ProgressEvent[]) {
    await launchPaidApp({ events });
    await pressTab('Progress');
  }

  it('leads from an empty chart to practice in its section', async () => {
    await openProgress(buildCoreMocks(20));
    await pressTab('Type I');

    await pressButton('Practice this section');

    expect(getShownStem()).toMatch(/^Stem of t1-/);
  });

  it('gives the chart a spoken value', async () => {
    await openProgress(buildCoreMocks(10, 20));

    expect(screen.getByRole('img', { name: /^Readiness went/ })).toHaveAccessibleName(
      'Readiness went from 40 on Mar 7 to 60 on Mar 10. Ready starts at 80.',
    );
  });

  it('opens a result from the mock history', async () => {
    await openProgress(buildCoreMocks(10, 20));

    await pressButton(/^Core mock.*Mar 7/);

    expect(screen.getByText('10/25 · 40%')).toBeOnTheScreen();
  });

  it('leads from a unit to its practice, and shows the new accuracy on return', async () => {
    await openProgress([buildAnswer('core-beta-q1', { correct: false })]);

    await pressButton(/^Unit core-beta\s?0% correct/);
    await answerQuestions(1);
    await pressButton('Close');

    expect(queryButton(/^Unit core-beta/)).toHaveTextContent(/50% correct · 2 of 10 seen/);
  });

  it('shows the streak, the best streak and the days studied', async () => {
    await openProgress([6, 5, 4, 1, 0].flatMap(daysAgo => buildAnswers(1, { daysAgo })));

    expect(['Day streak', 'Best streak', 'Days studied'].map(getStatValue)).toEqual([
      '2',
      '3',
      '5',
    ]);
  });

  it('keeps the month of the calendar through rotation', async () => {
    await openProgress(buildAnswers(1, { daysAgo: 10 }));
    await pressButton('Previous month');

    await rotateToLandscape();

    expect(screen.getByRole('img', { name: 'February 28: 1 answer' })).toBeOnTheScreen();
  });
});

describe('readiness', () => {
  async function openCoreReadiness(events: ProgressEvent[]) {
    await launchPaidApp({ events });
    await pressButton(/^Readiness in Core/);
  }

  it.each([
    [[], 'Not enough data, 0 of 100', /^Submit 2 mocks/],
    [[25], 'Not enough data, 100 of 100', /^Submit 1 more mock/],
    [[20, 19], 'Not ready yet, 78 of 100', /until the gauge reaches 80/],
    [[20, 20], 'Ready, 80 of 100', /it rises as you memorize/],
    [[25, 25, 17], 'Ready, 89 of 100', /you failed your latest mock/],
    [[25, 25], 'Ready, 100 of 100', /this section is ready/],
  ])('after mocks of %j reads "%s" and says why', async (scores, expectedValue, expectedAdvice) => {
    await openCoreReadiness(buildCoreMocks(...scores));

    expect(
      screen.getByRole('img', { name: `Readiness in Core: ${expectedValue}` }),
    ).toBeOnTheScreen();
    expect(screen.getByText(expectedAdvice)).toBeOnTheScreen();
  });

  it.each([[[20, 19]], [[20, 20]], [[25, 25, 17]]])(
    'after mocks of %j advises on the exam, not on booking, once a date is set',
    async scores => {
      await launchPaidApp({
        settings: { examDate: getDateAt(0) },
        events: buildCoreMocks(...scores),
      });

      await pressButton(/^Readiness in Core/);

      expect(screen.getByText(/before your exam/i)).not.toHaveTextContent(/book/);
    },
  );

  it.each([
    [[], /^Too few recent answers.*need a paid plan/],
    [[25], /^Only your first Core mock is free/],
    [[25, 25, 17], /^Only your first Core mock is free/],
    [[20, 19], /^Only 15 Core questions are free/],
    [[20, 20], /^Only 15 Core questions are free/],
  ])('after mocks of %j says what the free tier locks', async (scores, expectedNote) => {
    await launchApp({ events: buildCoreMocks(...scores) });

    await pressButton(/^Readiness in Core/);

    expect(screen.getByText(expectedNote)).toBeOnTheScreen();
  });

  it('mentions no lock on the paid tier', async () => {
    await openCoreReadiness(buildCoreMocks(25));

    expect(screen.queryByText(/paid plan/)).toBeNull();
  });

  it('counts a Universal mock once for each section', async () => {
    const events = [3, 0].flatMap(daysAgo =>
      buildSubmittedMock('universal', [20, 20, 20, 20], daysAgo),
    );

    await launchPaidApp({ events });

    expect(screen.getAllByRole('button', { name: /: Ready, 80 of 100$/ })).toHaveLength(4);
  });

  it('breaks the score down into mocks and recent answers', async () => {
    await openCoreReadiness([...buildCoreMocks(10), ...buildAnswers(5)]);

    expect(screen.getByText('Last mock').parent).toHaveTextContent(/40% correct/);
    expect(screen.getByText('Last 30 answers').parent).toHaveTextContent(/50% correct/);
    expect(
      screen.getByRole('img', { name: /^Readiness in Core: .*, 44 of 100/ }),
    ).toBeOnTheScreen();
  });

  it.each(['Mocks', 'Answers'])('shows no percentage for %s without data', async label => {
    await openCoreReadiness([]);

    expect(screen.getByText(label).parent).toHaveTextContent(/None yet$/);
  });

  it('counts at most 3 mocks and 100 answers in the breakdown', async () => {
    await openCoreReadiness(buildCoreMocks(20, 20, 20, 20, 20));

    expect(screen.getByText('Last 3 mocks')).toBeOnTheScreen();
    expect(screen.getByText('Last 100 answers')).toBeOnTheScreen();
  });

  it('gives the estimate in words and as a range, and calls it an estimate', async () => {
    await openCoreReadiness(buildCoreMocks(18));

    expect(screen.getByText('Could go either way')).toBeOnTheScreen();
    expect(screen.getByText(/^\d+% to \d+%$/)).toBeOnTheScreen();
    expect(screen.getByText(/^An estimate, not a guarantee/)).toBeOnTheScreen();
  });

  it('shows how much of the section was seen', async () => {
    await openCoreReadiness(buildAnswers(4));

    expect(screen.getByText('4 of 30')).toBeOnTheScreen();
  });

  it('shows the weakest unit', async () => {
    await openCoreReadiness(buildAnswers(4, { correct: false }));

    expect(queryButton(/^Unit /)).toHaveTextContent(/^Unit core-alpha/);
  });

  it('starts the missing mock as the next step', async () => {
    await openCoreReadiness(buildCoreMocks(25));

    await pressButton(/^Core mock/);
    await pressButton('Start mock');

    expect(screen.getByText('Question 1 of 25')).toBeOnTheScreen();
  });
});

describe('the booking card', () => {
  const settings = { target: 't1' } as const;
  const typeOneMocks = [3, 0].flatMap(daysAgo => buildSubmittedMock('t1', [25], daysAgo));
  const events = [...buildCoreMocks(25, 25), ...typeOneMocks];
  const queryBookingCard = () => queryHeading('Time to book your exam');

  it('appears once every section of the target is ready', async () => {
    await launchPaidApp({ settings, events });

    expect(queryBookingCard()).toBeOnTheScreen();
  });

  it.each([0, 3])('does not advise booking with the exam in %i days', async daysLeft => {
    await launchPaidApp({ settings: { ...settings, examDate: getDateAt(daysLeft) }, events });

    expect(queryHeading('You look ready for your exam')).toBeOnTheScreen();
  });

  it.each([
    [0, 0],
    [3, 1],
  ])('with the exam in %i days shows %i provider links', async (daysLeft, expectedCount) => {
    await launchPaidApp({ settings: { ...settings, examDate: getDateAt(daysLeft) }, events });

    expect(screen.queryAllByRole('button', { name: 'Find a test provider' })).toHaveLength(
      expectedCount,
    );
  });

  it('advises booking again once the exam date has passed', async () => {
    await launchPaidApp({ settings: { ...settings, examDate: getDateAt(-1) }, events });

    expect(queryBookingCard()).toBeOnTheScreen();
  });

  it('links to the EPA list', async () => {
    const openUrl = jest.fn().mockResolvedValue(undefined);
    await launchPaidApp({ settings, events, services: { openUrl } });

    await pressButton('Find a test provider');

    expect(openUrl).toHaveBeenCalledWith(
      expect.stringContaining('https://www.epa.gov/section608/'),
    );
  });

  it('shows the address when no app can open the link', async () => {
    const openUrl = jest.fn().mockRejectedValue(new Error('No activity handles the URL'));
    await launchPaidApp({ settings, events, services: { openUrl } });

    await pressButton('Find a test provider');

    expect(screen.getByText(/Visit https:\/\/www\.epa\.gov/)).toBeOnTheScreen();
  });

  it('is hidden while one section of the target is not ready', async () => {
    await launchPaidApp({ settings, events: typeOneMocks });

    expect(queryBookingCard()).toBeNull();
  });

  it('is hidden when every gauge reads Ready but a latest mock was failed', async () => {
    await launchPaidApp({ settings, events: [...buildCoreMocks(25, 25, 17), ...typeOneMocks] });

    expect(screen.getAllByRole('button', { name: /: Ready, / })).toHaveLength(2);
    expect(queryBookingCard()).toBeNull();
  });
});
