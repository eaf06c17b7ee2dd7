import { screen } from '@testing-library/react-native';

import {
  answerQuestions,
  pressButton,
  pressTab,
  queryButton,
  queryHeading,
  queryPaywall,
  typeText,
} from '../support/actions';
import { advanceTime } from '../support/device';
import { fixturePack, WRONG_OPTION } from '../support/fixturePack';
import { launchApp, launchPaidApp } from '../support/launchApp';
import { openReferencePage } from '../support/referenceActions';

async function submitQuery(query: string) {
  await openReferencePage('Search');
  await typeText('Word, number or refrigerant', query);
  // The index is built in steps, on timers.
  await advanceTime(1000);
}

it('opens from Learn', async () => {
  await launchApp();
  await pressTab('Learn');
  await pressButton('Search');

  expect(queryHeading('Look anything up')).toBeOnTheScreen();
});

it('opens a glossary result in both languages', async () => {
  await launchApp();
  await submitQuery('evacuacion');
  await pressButton(/^Glossary Evacuation/);

  expect(screen.getByText('Hacer vacío.')).toBeOnTheScreen();
});

describe.each([
  ['key number', 'venting', /July 1, 1992/],
  ['rule change', 'comfort', /The trigger is 10%/],
  ['refrigerant card', 'r1233zd', /0\.0003/],
  ['refrigerant family', 'r1233zd', /HCFO/],
  ['lesson', 'core beta 2 second', /Second text/],
])('a paid %s', (_kind, query, contentPattern) => {
  it('shows its content on the paid tier', async () => {
    await launchPaidApp();
    await submitQuery(query);

    expect(screen.getByText(contentPattern)).toBeOnTheScreen();
  });

  it('offers the Paywall in place of its content on the free tier', async () => {
    await launchApp();
    await submitQuery(query);
    expect(screen.queryByText(contentPattern)).toBeNull();

    await pressButton(/Locked$/);
    expect(queryPaywall()).toBeOnTheScreen();
  });
});

it('opens the Paywall for a locked question', async () => {
  await launchApp();
  await submitQuery('core alpha q20');
  await pressButton(/Stem of core-alpha-q20\?.*Locked$/);

  expect(queryPaywall()).toBeOnTheScreen();
});

it('adds an open question that is missed to Weak Spots', async () => {
  await launchApp();
  await submitQuery('core alpha q3');
  await pressButton(/Stem of core-alpha-q3\?/);
  await answerQuestions(1, WRONG_OPTION);
  await pressButton('Back');
  await pressTab('Home');

  expect(queryButton('Weak Spots, 1 waiting')).toBeOnTheScreen();
});

it('labels results that lack a keyword', async () => {
  await launchApp();
  await submitQuery('superheat degrees zzzz');

  expect(screen.getByText('1 result with some of your words')).toBeOnTheScreen();
});

it('omits the list number from a lesson snippet', async () => {
  const cards = ['## Steps\n\n1. Close the valve.\n2. Weigh the cylinder.'];
  const lessons = fixturePack.lessons.map((lesson, index) =>
    index === 0 ? { ...lesson, cards } : lesson,
  );
  await launchPaidApp({ contentPack: { ...fixturePack, lessons } });
  await submitQuery('weigh');

  expect(screen.getByText('Weigh the cylinder.')).toBeOnTheScreen();
});

it('filters the results by kind', async () => {
  await launchPaidApp();
  await submitQuery('core beta');
  await pressTab('Lessons');

  expect(screen.getByText('2 results')).toBeOnTheScreen();
});

describe.each(['rupture', 't3 alpha', 'comfort'])('the Type III query %j', query => {
  it('has results when the target includes that section', async () => {
    await launchPaidApp({ settings: { target: 't3' } });
    await submitQuery(query);

    expect(screen.getByText(/^[1-9]\d* results?$/)).toBeOnTheScreen();
  });

  it('has no result when the target hides that section', async () => {
    await launchPaidApp({ settings: { target: 't1' } });
    await submitQuery(query);

    expect(queryHeading('Nothing found')).toBeOnTheScreen();
  });
});
