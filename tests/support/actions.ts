import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './device';

type Name = string | RegExp;

export async function pressControl(role: string, name: Name) {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export const pressButton = (name: Name) => pressControl('button', name);
export const pressTab = (name: Name) => pressControl('tab', name);
export const pressRadio = (name: Name) => pressControl('radio', name);

export function getShownStem(): string {
  return screen.getByTestId('question-stem').props.children;
}

export async function startPractice() {
  await pressTab('Practice');
  await pressButton(/^Start \d+ question/);
}
