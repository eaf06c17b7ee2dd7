import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { advanceTime } from './device';
import { CORRECT_OPTION } from './fixturePack';

type Name = string | RegExp;

export async function pressControl(role: string, name: Name) {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export const pressButton = (name: Name) => pressControl('button', name);
export const pressTab = (name: Name) => pressControl('tab', name);
export const pressRadio = (name: Name) => pressControl('radio', name);

export async function pressButtons(...names: Name[]) {
  for (const name of names) await pressButton(name);
}

/** Delivers both taps before the screen renders again, as a busy JavaScript thread does. */
export async function doubleTapControl(role: string, name: Name) {
  const control = screen.getByRole(role, { name });
  await act(async () => {
    await fireEvent.press(control);
    await fireEvent.press(control);
  });
  await advanceTime(0);
}

export async function setSwitch(name: string, value: boolean) {
  await fireEvent(screen.getByRole('switch', { name }), 'valueChange', value);
  await advanceTime(0);
}

export async function typeText(label: string, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

export const queryButton = (name: Name) => screen.queryByRole('button', { name });
export const queryHeading = (name: Name) => screen.queryByRole('heading', { name });
export const queryPaywall = () => queryHeading('Unlock everything');

/** Returns the number that a StatRow shows above `label`. */
export function getStatValue(label: string): string {
  return within(screen.getByText(label).parent!).getByText(/\d/).props.children;
}

/** Returns the option texts of the first question on the screen, in display order. */
export function getShownOptions(): string[] {
  const [optionList] = screen.getAllByLabelText('Answer options');
  return within(optionList!)
    .getAllByText(/ option$/)
    .map(option => option.props.children);
}

/** Returns the total XP that Home shows. */
export function getShownXp(): number {
  const text: string = screen.getByText(/^[\d,]+ \/ [\d,]+ XP$/).props.children;
  return parseInt(text.replaceAll(',', ''), 10);
}

export function getShownStem(): string {
  return screen.getByTestId('question-stem').props.children;
}

export async function startPractice() {
  await pressTab('Practice');
  await pressButton(/^Start \d+ question/);
}

/** Chooses `option` and taps Next `questionCount` times. Returns the stems that were shown. */
export async function answerQuestions(questionCount: number, option = CORRECT_OPTION) {
  const stems: string[] = [];
  while (stems.length < questionCount) {
    stems.push(getShownStem());
    await pressRadio(option);
    await pressButton('Next');
  }
  return stems;
}

/** Closes a flow that a tab opened, and selects the Home tab. */
export async function closeToHome() {
  await pressButton('Close');
  await pressTab('Home');
}

export async function openLesson(title: string) {
  await pressTab('Learn');
  await pressButton(new RegExp(`^${title}`));
}

/** Pages from the first card of a fixture lesson to its quiz. */
export async function startQuiz() {
  await pressButton('Next');
  await pressButton('Next');
  await pressButton('Start quiz');
}

export async function startLightningRound() {
  await pressButton('Lightning');
  await pressButton('Start round');
}

export async function startMock(examTitle: string) {
  await pressButton('Mock Exams');
  await pressButton(new RegExp(`^${examTitle} mock.*questions`));
  await pressButton('Start mock');
}

/** Submits from the last question of a mock that has no unanswered question. */
export async function submitCompleteMock() {
  await pressButton('Finish');
  await pressButton('Submit');
}

/** Submits a mock that has unanswered questions. */
export async function submitIncompleteMock() {
  await pressButton('All questions');
  await pressButton('Submit');
  await pressButton('Submit anyway');
}

/** Selects a radio in Settings and returns to Home. */
export async function changeSetting(name: Name) {
  await pressButton('Settings');
  await pressRadio(name);
  await pressButton(/^(Back|Atrás)$/);
}

export async function confirmReset(typedText = 'RESET') {
  await pressButton('Settings');
  await pressButton('Reset progress');
  await typeText('Type RESET to confirm', typedText);
  await pressButton('Reset');
}
