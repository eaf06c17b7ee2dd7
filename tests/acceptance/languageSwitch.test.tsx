import { screen } from '@testing-library/react-native';

import {
  changeSetting,
  getShownStem,
  pressButton,
  pressRadio,
  pressTab,
  queryButton,
} from '../support/actions';
import { CORRECT_OPTION } from '../support/fixturePack';
import { launchApp } from '../support/launchApp';

beforeEach(async () => {
  await launchApp();
  await changeSetting('Español');
});

it('changes the menus to Spanish', () => {
  expect(screen.getByRole('tab', { name: 'Inicio' })).toBeOnTheScreen();
  expect(queryButton('Simulacros')).toBeOnTheScreen();
  expect(queryButton('Mock Exams')).toBeNull();
});

it('keeps the question text in English', async () => {
  await pressTab('Práctica');
  await pressButton('Empezar 15 preguntas');
  await pressRadio(CORRECT_OPTION);

  expect(getShownStem()).toMatch(/^Stem of/);
  expect(screen.getByText(/^Explanation of/)).toBeOnTheScreen();
  expect(queryButton('Siguiente')).toBeOnTheScreen();
});
