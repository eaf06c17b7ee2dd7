import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { pressButton, pressRadio, pressTab, startPractice } from '../support/actions';
import { buildAnswers } from '../support/fixtureHistory';
import { CORRECT_OPTION } from '../support/fixturePack';
import { launchApp } from '../support/launchApp';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

it('speaks the result of an answer and the milestone it reaches as one announcement', async () => {
  await launchApp({ settings: { dailyGoal: 10 }, events: buildAnswers(9) });
  await startPractice();
  announce.mockClear();

  await pressRadio(CORRECT_OPTION);

  expect(announce.mock.calls).toEqual([[`Correct. ${CORRECT_OPTION}\nDaily goal met`]]);
});

it('names a switch with accessibilityLabel, the prop that the native view reads', async () => {
  await launchApp();
  await pressButton('Settings');

  expect(screen.getByRole('switch')).toHaveProp('accessibilityLabel', 'Daily reminder');
});

describe('with the interface in Spanish', () => {
  beforeEach(() => launchApp({ settings: { locale: 'es' } }));

  it('marks an answer option as English', async () => {
    await pressTab('Práctica');
    await pressButton(/^Empezar/);

    expect(screen.getByRole('radio', { name: CORRECT_OPTION })).toHaveProp(
      'accessibilityLanguage',
      'en-US',
    );
  });

  it('announces the month of the calendar in Spanish', async () => {
    await pressTab('Progreso');

    await pressButton('Mes siguiente');

    expect(announce).toHaveBeenLastCalledWith('abril 2027');
  });
});
