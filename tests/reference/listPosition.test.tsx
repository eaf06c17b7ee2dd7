import { screen, within } from '@testing-library/react-native';

import { bundledReference } from '../../content/bundledReference';
import { pressButton, typeText } from '../support/actions';
import { rotateToLandscape } from '../support/device';
import { fixtureReference } from '../support/fixtureReference';
import { launchPaidApp } from '../support/launchApp';
import { getScrollView, scrollListToIndex } from '../support/lists';
import { openReferencePage } from '../support/referenceActions';

const SCROLL_INDEX = 8;

const terms = bundledReference.loadGlossary().map(({ term }) => term.en);
const PAGE_TITLES: [string, string[]][] = [
  ['Glossary', terms],
  ['Key numbers', bundledReference.loadKeyNumbers().map(({ label }) => label.en)],
  ['Rule changes', bundledReference.loadRuleChanges().map(({ topic }) => topic.en)],
  ['Refrigerant cards', bundledReference.loadRefrigerants().map(({ id }) => id)],
];

beforeAll(() => void Object.assign(fixtureReference, bundledReference));

async function openAndScrollPage(pageName: string, firstTitle: string) {
  await launchPaidApp();
  await openReferencePage(pageName);
  await scrollListToIndex(firstTitle, SCROLL_INDEX);
}

it.each(PAGE_TITLES)('keeps the position of %s through a rotation', async (pageName, titles) => {
  await openAndScrollPage(pageName, titles[0]!);

  await rotateToLandscape();

  expect(screen.getByText(titles[SCROLL_INDEX]!)).toBeOnTheScreen();
  expect(screen.queryByText(titles[0]!)).toBeNull();
});

it('opens another page at its first item', async () => {
  await openAndScrollPage('Refrigerant cards', 'R-11');
  await pressButton('Back');
  await pressButton(/^Glossary/);

  expect(screen.getByText(terms[0]!)).toBeOnTheScreen();
});

describe('the glossary filter', () => {
  const queryScrollingField = () =>
    within(getScrollView(terms[0]!)).queryByLabelText('Find a term');

  it('returns the list to its first match', async () => {
    await openAndScrollPage('Glossary', terms[0]!);
    await typeText('Find a term', 're');

    expect(screen.getByText('A2L refrigerant')).toBeOnTheScreen();
  });

  it('is pinned above the list in a tall window', async () => {
    await launchPaidApp();
    await openReferencePage('Glossary');

    expect(screen.getByLabelText('Find a term')).toBeOnTheScreen();
    expect(queryScrollingField()).toBeNull();
  });

  it('scrolls with the list in a short window', async () => {
    await launchPaidApp();
    await openReferencePage('Glossary');
    await rotateToLandscape();

    expect(queryScrollingField()).toBeOnTheScreen();
  });
});
