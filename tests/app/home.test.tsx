import { screen, within } from '@testing-library/react-native';

import {
  answerQuestions,
  getShownStem,
  pressButton,
  pressTab,
  queryButton,
  queryHeading,
  startPractice,
} from '../support/actions';
import { advanceTime, returnAfterDays } from '../support/device';
import { buildLessonCompletedEvent } from '../support/domainBuilders';
import { buildAnswer, buildAnswers } from '../support/fixtureHistory';
import { launchApp, launchPaidApp, relaunchApp } from '../support/launchApp';

describe('the day', () => {
  it('shows the goal of the new day when the app is left open past midnight', async () => {
    await launchApp({ events: buildAnswers(20) });
    jest.setSystemTime(new Date(2027, 2, 10, 23, 58));
    await advanceTime(119_999);
    expect(screen.getByText('20 of 20')).toBeOnTheScreen();

    await advanceTime(1);

    expect(screen.getByText('0 of 20')).toBeOnTheScreen();
  });

  it.each([
    [1, 'Streak: 2 days'],
    [2, 'Streak: 0 days'],
    [-1, 'Streak: 2 days'],
  ])('moves by %i days and shows "%s"', async (dayCount, expectedLabel) => {
    await launchApp({ events: [...buildAnswers(1, { daysAgo: 1 }), ...buildAnswers(1)] });

    await returnAfterDays(dayCount);

    expect(queryButton(/^Streak/)).toHaveAccessibleName(expectedLabel);
  });
});

it('shows the disclaimer until it is dismissed, and not after a relaunch', async () => {
  const services = await launchApp({ settings: { disclaimerSeen: false } });
  expect(screen.getByText(/Not affiliated with EPA/)).toBeOnTheScreen();

  await pressButton('Dismiss');
  await relaunchApp(services);

  expect(screen.queryByText(/Not affiliated with EPA/)).toBeNull();
});

it('opens a tab from its tile each time', async () => {
  await launchApp();
  await pressButton('Learn');
  await pressTab('Home');

  await pressButton('Learn');

  expect(screen.getByRole('tab', { name: 'Learn' })).toBeSelected();
});

describe('milestones', () => {
  const queryMilestone = () => screen.queryByText(/^(Daily goal met|You reached level)/);

  it('celebrates a met goal, then a new level, then neither', async () => {
    await launchApp({ settings: { dailyGoal: 10 }, events: buildAnswers(9) });
    await startPractice();

    await answerQuestions(2);

    expect(queryMilestone()).toHaveTextContent('Daily goal met');
    await advanceTime(3000);
    expect(queryMilestone()).toHaveTextContent('You reached level 2');
    await advanceTime(3000);
    expect(queryMilestone()).toBeNull();
  });

  it('does not celebrate stored progress at launch', async () => {
    await launchApp({ events: buildAnswers(20) });

    expect(screen.getByText('Level 2')).toBeOnTheScreen();
    expect(queryMilestone()).toBeNull();
  });
});

describe('the study plan', () => {
  function getPlanItems() {
    const planSection = queryHeading("Today's plan")!.parent!.parent!;
    return within(planSection).getAllByRole('button');
  }

  it('opens the next lesson in one tap when there is no exam date', async () => {
    await launchPaidApp();

    await pressButton(/Next lesson/);

    expect(queryHeading('Lesson core-alpha 1')).toBeOnTheScreen();
  });

  it('leads with an open lesson on the free tier and ends with the unlock', async () => {
    await launchApp({ events: [buildLessonCompletedEvent({ lessonId: 'core-alpha-l1' })] });

    expect(queryButton(/Next lesson/)).toHaveTextContent(/^Lesson core-beta 1/);
    expect(getPlanItems().at(-1)).toHaveTextContent(/^Unlock everything/);
  });

  it('leads with the due reviews', async () => {
    await launchPaidApp({ events: buildAnswers(3, { daysAgo: 30 }) });

    const [firstStep] = screen.getAllByRole('button', { name: /still due|Next lesson/ });
    expect(firstStep).toHaveTextContent(/^Review 3 questions/);
  });

  it('opens practice in the weakest unit', async () => {
    const events = [1, 2, 3].map(number => buildAnswer(`t1-beta-q${number}`, { correct: false }));
    await launchPaidApp({ events });

    await pressButton(/^Practice: Unit t1-beta/);

    expect(getShownStem()).toMatch(/^Stem of t1-beta/);
  });

  it('starts a mock in the last days before the exam', async () => {
    await launchPaidApp({ settings: { examDate: '2027-03-13' } });

    await pressButton(/^Core mock/);
    await pressButton('Start mock');

    expect(screen.getByText('Question 1 of 25')).toBeOnTheScreen();
  });

  it('plans more lessons a day after missed days', async () => {
    await launchPaidApp({ settings: { examDate: '2027-03-31' } });
    expect(queryButton(/Next lesson/)).toHaveTextContent(/ 1 for today/);

    await returnAfterDays(15);

    expect(queryButton(/Next lesson/)).toHaveTextContent(/ [2-9] for today/);
  });
});

describe('the exam date', () => {
  it('is set from Home, which then shows the days left', async () => {
    await launchApp();

    await pressButton('Set exam date');
    await pressButton('Next month');
    await pressButton('April 9, 2027');

    expect(queryButton('Exam in 30 days')).toBeOnTheScreen();
  });

  it('cannot be set to a past day', async () => {
    await launchApp();

    await pressButton('Set exam date');

    expect(queryButton('March 9, 2027')).toBeDisabled();
    expect(queryButton('March 10, 2027')).toBeEnabled();
  });

  it('is removed from Settings', async () => {
    await launchApp({ settings: { examDate: '2027-03-31' } });
    await pressButton('Settings');

    await pressButton(/^Exam date/);
    await pressButton('Remove the date');

    await pressButton('Back');
    expect(queryButton('Set exam date')).toBeOnTheScreen();
  });

  it.each([
    ['2027-03-31', 'Exam in 21 days', /minutes a day covers what you still need/],
    ['2027-03-11', 'Exam in 1 day', /^Your exam date is too close/],
    ['2027-03-10', 'Exam today', /^Your exam is today/],
    ['2027-03-09', 'Set a new date', /^Your exam date has passed/],
  ])('%s reads "%s" with its note', async (examDate, expectedLabel, expectedNote) => {
    await launchPaidApp({ settings: { examDate } });

    expect(queryButton(expectedLabel)).toBeOnTheScreen();
    expect(screen.getByText(expectedNote)).toBeOnTheScreen();
  });
});
