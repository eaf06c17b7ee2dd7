import { fireEvent, screen } from '@testing-library/react-native';

import {
  answerQuestions,
  openLesson,
  pressButton,
  pressRadio,
  queryButton,
  queryPaywall,
  startMock,
  startPractice,
} from '../support/actions';
import { advanceTime } from '../support/device';
import { CORRECT_OPTION } from '../support/fixturePack';
import { launchApp } from '../support/launchApp';
import { openReferencePage } from '../support/referenceActions';

let timestamp = 0;

/** Touches a control `delayMs` after the previous touch, and lets the screen render. */
async function tapControl(
  role: string,
  name: string | RegExp,
  { delayMs = 5000, pageY = 780 } = {},
) {
  timestamp += delayMs;
  const control = screen.getByRole(role, { name });
  await fireEvent(control, 'pressIn', { nativeEvent: { timestamp, pageX: 280, pageY } });
  await fireEvent.press(control);
  await advanceTime(0);
}

describe('after the Next that opens the Paywall', () => {
  beforeEach(async () => {
    await launchApp();
    await startPractice();
    await answerQuestions(14);
    await pressRadio(CORRECT_OPTION);
    await tapControl('button', 'Next');
  });

  it('ignores a tap on Subscribe at the same point 250 ms later', async () => {
    await tapControl('button', /^Subscribe/, { delayMs: 250 });

    expect(queryPaywall()).toBeOnTheScreen();
  });

  it.each([
    ['at the same point 500 ms later', { delayMs: 500 }],
    ['at another point 250 ms later', { delayMs: 250, pageY: 740 }],
  ])('accepts a tap on Subscribe %s', async (_, options) => {
    await tapControl('button', /^Subscribe/, options);

    expect(queryPaywall()).toBeNull();
  });
});

it('does not answer the mock question that a double tap on its grid cell opens', async () => {
  await launchApp();
  await startMock('Core');
  await pressButton('All questions');

  await tapControl('button', /^Question 7\b/);
  await tapControl('radio', CORRECT_OPTION, { delayMs: 100 });

  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

it('does not confirm the submission that a double tap on Submit asks about', async () => {
  await launchApp();
  await startMock('Core');
  await pressButton('All questions');

  await tapControl('button', 'Submit');
  await tapControl('button', 'Submit anyway', { delayMs: 100 });

  expect(queryButton('Submit anyway')).toBeOnTheScreen();
});

it('does not skip the last lesson card when Next becomes Start quiz', async () => {
  await launchApp();
  await openLesson('Lesson core-alpha 1');
  await pressButton('Next');

  await tapControl('button', 'Next');
  await tapControl('button', 'Start quiz', { delayMs: 100 });

  expect(queryButton('Start quiz')).toBeOnTheScreen();
});

it('counts both taps of a double tap on a calculator key', async () => {
  await launchApp();
  await openReferencePage('Calculator');

  await tapControl('button', '7');
  await tapControl('button', '7', { delayMs: 100 });

  expect(screen.getByTestId('calculator-display')).toHaveTextContent('77');
});
