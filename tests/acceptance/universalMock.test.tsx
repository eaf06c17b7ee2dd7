import { screen } from '@testing-library/react-native';

import {
  answerQuestions,
  getShownStem,
  pressButton,
  startMock,
  submitIncompleteMock,
} from '../support/actions';
import { launchPaidApp } from '../support/launchApp';

beforeEach(async () => {
  await launchPaidApp({ settings: { target: 'universal' } });
  await startMock('Universal');
});

it('has 100 distinct questions, 25 from each section', async () => {
  const stems = new Set([getShownStem()]);
  for (let number = 2; number <= 100; number += 1) {
    await pressButton('Next');
    stems.add(getShownStem());
  }

  const sectionCounts = ['core', 't1', 't2', 't3'].map(
    sectionId => [...stems].filter(stem => stem.startsWith(`Stem of ${sectionId}-`)).length,
  );
  expect(screen.getByText('Question 100 of 100')).toBeOnTheScreen();
  expect(sectionCounts).toEqual([25, 25, 25, 25]);
});

it('shows four separate section scores in the result', async () => {
  for (const sectionIndex of [0, 1, 2, 3]) {
    await pressButton('All questions');
    await pressButton(`Question ${sectionIndex * 25 + 1}, not answered`);
    await answerQuestions(sectionIndex + 1);
  }

  await submitIncompleteMock();

  expect(screen.getAllByText('Core')[0].parent).toHaveTextContent(/1\/25 · 4%/);
  expect(screen.getAllByText('Type I')[0].parent).toHaveTextContent(/2\/25 · 8%/);
  expect(screen.getAllByText('Type II')[0].parent).toHaveTextContent(/3\/25 · 12%/);
  expect(screen.getAllByText('Type III')[0].parent).toHaveTextContent(/4\/25 · 16%/);
});
