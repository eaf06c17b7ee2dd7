import { screen } from '@testing-library/react-native';

import { answerQuestions, pressRadio, startMock, submitCompleteMock } from '../support/actions';
import { CORRECT_OPTION, WRONG_OPTION } from '../support/fixturePack';
import { launchPaidApp } from '../support/launchApp';

it.each([
  { correctCount: 18, expectedScore: '18/25 · 72%', expectedVerdict: 'Pass' },
  { correctCount: 17, expectedScore: '17/25 · 68%', expectedVerdict: 'Fail' },
])(
  'grades a section mock with $correctCount correct answers as $expectedVerdict',
  async ({ correctCount, expectedScore, expectedVerdict }) => {
    await launchPaidApp();
    await startMock('Core');
    await answerQuestions(correctCount, CORRECT_OPTION);
    await answerQuestions(24 - correctCount, WRONG_OPTION);
    await pressRadio(WRONG_OPTION);

    await submitCompleteMock();

    expect(screen.getByText(expectedScore)).toBeOnTheScreen();
    expect(screen.getByText(/^(Pass|Fail)$/)).toHaveTextContent(expectedVerdict);
  },
);
