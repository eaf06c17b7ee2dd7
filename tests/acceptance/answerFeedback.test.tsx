import { screen } from '@testing-library/react-native';

import { getShownStem, pressButton, pressRadio, pressTab, startPractice } from '../support/actions';
import { FIXTURE_CITATION, WRONG_OPTION } from '../support/fixturePack';
import { launchApp } from '../support/launchApp';

async function missPracticeQuestion() {
  await launchApp();
  await startPractice();
  await pressRadio(WRONG_OPTION);
}

it('shows the explanation and the citation after a wrong answer', async () => {
  await missPracticeQuestion();

  expect(screen.getByText(/^Explanation of/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: FIXTURE_CITATION })).toBeOnTheScreen();
});

it('serves the missed question in Weak Spots', async () => {
  await missPracticeQuestion();
  const expectedStem = getShownStem();

  await pressButton('Close');
  await pressTab('Home');
  await pressButton('Weak Spots, 1 waiting');

  expect(getShownStem()).toBe(expectedStem);
});
