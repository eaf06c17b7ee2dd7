import {
  answerQuestions,
  getShownOptions,
  getShownStem,
  openLesson,
  pressButton,
  pressRadio,
  queryButton,
  queryHeading,
  startMock,
  startPractice,
} from '../support/actions';
import { setAppState } from '../support/device';
import { CORRECT_OPTION } from '../support/fixturePack';
import { launchApp } from '../support/launchApp';

const openFirstLesson = () => openLesson('Lesson core-alpha 1');
const startCoreMock = () => startMock('Core');

/** By default the utterance never ends. */
async function startReading(
  openScreen: () => Promise<void>,
  speakText = () => new Promise<void>(() => {}),
) {
  const speech = { speakText: jest.fn(speakText), stopSpeaking: jest.fn(async () => {}) };
  await launchApp({ services: { speech } });
  await openScreen();
  await pressButton('Read aloud');
  return speech;
}

async function openLinkedLesson() {
  await pressRadio(CORRECT_OPTION);
  await pressButton(/^Lesson: /);
}

it.each([
  ['practice', startPractice],
  ['mock', startCoreMock],
])('reads a %s question with its options in display order', async (_mode, openScreen) => {
  const speech = await startReading(openScreen);

  const optionLines = getShownOptions().map((text, index) => `Option ${'ABCD'[index]}: ${text}.`);
  expect(speech.speakText).toHaveBeenCalledWith([getShownStem(), ...optionLines].join('\n'));
});

it('reads the current lesson card', async () => {
  const speech = await startReading(openFirstLesson);

  expect(speech.speakText).toHaveBeenCalledWith('First card.\nFirst text.');
});

it.each([
  ['the stop button', startPractice, () => pressButton('Stop reading')],
  ['closing the screen', startPractice, () => pressButton('Close')],
  ['opening another screen', startPractice, openLinkedLesson],
  ['backgrounding', startPractice, () => setAppState('background')],
  ['the next question', startPractice, () => answerQuestions(1)],
  ['the next mock question', startCoreMock, () => pressButton('Next')],
  ['the next card', openFirstLesson, () => pressButton('Next')],
])('stops on %s', async (_trigger, openScreen, interruptSpeech) => {
  const speech = await startReading(openScreen);

  await interruptSpeech();

  expect(speech.stopSpeaking).toHaveBeenCalledTimes(1);
});

it('offers to read again when the utterance ends', async () => {
  await startReading(startPractice, () => Promise.resolve());

  expect(queryButton('Read aloud')).toBeOnTheScreen();
});

it('explains a failure of the speech engine', async () => {
  await startReading(startPractice, () => Promise.reject(new Error('No voice is installed')));

  expect(queryHeading('Can’t read aloud')).toBeOnTheScreen();
});
