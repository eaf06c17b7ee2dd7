import { screen } from '@testing-library/react-native';

import { createBillingFake } from '../../dev/billing-fake';
import {
  pressButton,
  pressTab,
  queryButton,
  queryHeading,
  queryPaywall,
  typeText,
} from '../support/actions';
import { buildMonthlyEntitlement } from '../support/createTestServices';
import {
  advanceTime,
  returnAfterDays,
  rotateToLandscape,
  rotateToPortrait,
} from '../support/device';
import { fixtureReference, PROVIDER_LIST_URL } from '../support/fixtureReference';
import { launchApp, launchPaidApp } from '../support/launchApp';
import { getLookupResult, openReferencePage } from '../support/referenceActions';

describe('loading', () => {
  const loaderNames = Object.keys(fixtureReference) as (keyof typeof fixtureReference)[];
  const listCalledLoaders = () =>
    loaderNames.filter(name => jest.mocked(fixtureReference[name]).mock.calls.length > 0);

  beforeEach(() => loaderNames.forEach(name => jest.spyOn(fixtureReference, name).mockClear()));

  it('calls no loader for start-up, Home, Learn and the list of pages', async () => {
    await launchPaidApp();
    await pressTab('Learn');
    await pressTab('Reference');

    expect(listCalledLoaders()).toEqual([]);
  });

  it('calls only the loader of the opened page', async () => {
    await launchPaidApp();
    await openReferencePage('Glossary');

    expect(listCalledLoaders()).toEqual(['loadGlossary']);
  });
});

describe('paid pages', () => {
  it.each(['Key numbers', 'Rule changes', 'Refrigerant cards'])(
    'opens the Paywall for %s on the free tier',
    async title => {
      await launchApp();
      await openReferencePage(`${title}.*Locked`);

      expect(queryPaywall()).toBeOnTheScreen();
    },
  );

  it('locks an open page when the plan lapses', async () => {
    const billing = createBillingFake({ mode: 'fail' });
    await launchApp({ entitlement: buildMonthlyEntitlement(60_000), services: { billing } });
    await openReferencePage('Key numbers');
    expect(screen.getByText('July 1, 1992')).toBeOnTheScreen();

    await returnAfterDays(5);

    expect(screen.queryByText('July 1, 1992')).toBeNull();
    expect(queryButton('Unlock everything')).toBeOnTheScreen();
  });

  it('shows the key numbers of the selected section', async () => {
    await launchPaidApp();
    await openReferencePage('Key numbers');
    await pressTab('Type III');

    expect(screen.getByText('15 psig')).toBeOnTheScreen();
    expect(screen.queryByText('July 1, 1992')).toBeNull();
  });

  it('shows a rule change in the interface language', async () => {
    await launchPaidApp({ settings: { locale: 'es' } });
    await openReferencePage('Cambios en las reglas');

    expect(screen.getByText('El límite es del 10%.')).toBeOnTheScreen();
  });

  it('shows only the sourced values of a refrigerant, unrounded', async () => {
    await launchPaidApp();
    await openReferencePage('Refrigerant cards');

    expect(screen.getByText('0.0003')).toBeOnTheScreen();
    expect(screen.getByText(/^(ODP|GWP)$/)).toHaveTextContent('ODP');
  });
});

describe('free pages', () => {
  it('filters the glossary by a Spanish term', async () => {
    await launchApp();
    await openReferencePage('Glossary');
    await typeText('Find a term', 'sobrecal');

    expect(screen.getByText('Superheat')).toBeOnTheScreen();
    expect(screen.queryByText('Evacuation')).toBeNull();
  });

  it('returns to the list when the Reference tab is pressed again', async () => {
    await launchApp();
    await openReferencePage('Calculator');
    await pressTab('Reference');
    await advanceTime(100);

    expect(queryHeading('Reference')).toBeOnTheScreen();
  });

  it('opens the provider list from Exam day', async () => {
    const openUrl = jest.fn(async () => {});
    await launchApp({ services: { openUrl } });
    await openReferencePage('Exam day');
    await pressButton('Provider list');

    expect(openUrl).toHaveBeenCalledWith(PROVIDER_LIST_URL);
  });
});

describe('a layout change', () => {
  async function typeInPaneAndRotateToPortrait() {
    await launchApp();
    await rotateToLandscape();
    await pressTab('Reference');
    await typeText('Temperature (°F)', '70');
    await rotateToPortrait();
  }

  it('moves the open page and its text beside the list', async () => {
    await launchApp();
    await openReferencePage('Glossary');
    await typeText('Find a term', 'super');

    await rotateToLandscape();

    expect(screen.getByLabelText('Find a term')).toHaveDisplayValue('super');
    expect(queryButton(/^Exam day/)).toBeOnTheScreen();
  });

  it('moves the right pane and its text to a single column', async () => {
    await typeInPaneAndRotateToPortrait();

    expect(getLookupResult()).toHaveTextContent(/121\.4 psig/);
  });

  it('leaves Back leading to the list', async () => {
    await typeInPaneAndRotateToPortrait();
    await pressButton('Back');

    expect(queryHeading('Reference')).toBeOnTheScreen();
  });

  it('does not take focus from another tab', async () => {
    await typeInPaneAndRotateToPortrait();
    await pressTab('Learn');

    await rotateToLandscape();

    expect(screen.getByRole('tab', { name: 'Learn' })).toBeSelected();
  });
});
