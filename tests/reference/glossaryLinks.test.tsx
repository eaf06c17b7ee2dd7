import { screen } from '@testing-library/react-native';

import {
  openLesson,
  pressButton,
  pressRadio,
  queryButton,
  startPractice,
} from '../support/actions';
import { CORRECT_OPTION, fixturePack } from '../support/fixturePack';
import { launchApp } from '../support/launchApp';

const cards = ['## One\n\nCheck the **superheat**.', '## Two\n\nThen evacuate.'];
const contentPack = {
  ...fixturePack,
  lessons: fixturePack.lessons.map(lesson => ({ ...lesson, cards })),
  questions: fixturePack.questions.map(question => ({ ...question, explanation: 'Evacuate it.' })),
};

beforeEach(() => launchApp({ contentPack }));

it('opens a term of the lesson card in both languages', async () => {
  await openLesson('Lesson core-alpha 1');
  await pressButton('Glossary: Superheat');

  expect(screen.getByText('Degrees above saturation.')).toBeOnTheScreen();
  expect(screen.getByText('Grados sobre la saturación.')).toBeOnTheScreen();
});

it('mounts no control on a card that is off screen', async () => {
  await openLesson('Lesson core-alpha 1');

  const controls = screen.getAllByLabelText(/^(Glossary: |Read aloud)/, {
    includeHiddenElements: true,
  });

  expect(controls).toHaveLength(2);
});

it('offers the terms of an explanation only after the answer', async () => {
  await startPractice();
  expect(queryButton('Glossary: Evacuation')).toBeNull();

  await pressRadio(CORRECT_OPTION);
  expect(queryButton('Glossary: Evacuation')).toBeOnTheScreen();
});
