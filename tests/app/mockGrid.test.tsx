import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import type { MockExamId } from '../../domain/types/mock';
import { pressButton, pressRadio, queryHeading } from '../support/actions';
import { rotateToLandscape } from '../support/device';
import { buildMockInProgress } from '../support/fixtureHistory';
import { CORRECT_OPTION } from '../support/fixturePack';
import { launchPaidApp } from '../support/launchApp';

const SECTION_OFFSETS = { Core: 0, 'Type I': 300, 'Type II': 600, 'Type III': 900 };

async function resumeMock(examId: MockExamId, questionNumber: number) {
  await launchPaidApp({ events: buildMockInProgress(examId, questionNumber - 1) });
  await pressButton(/^Continue .* mock/);
}

async function emitSectionLayouts() {
  for (const [name, y] of Object.entries(SECTION_OFFSETS)) {
    let section = screen.getByRole('heading', { name });
    while (!section.props.onLayout) section = section.parent!;
    await fireEvent(section, 'layout', {
      nativeEvent: { layout: { y } },
    });
  }
}

const countGrids = () => screen.getAllByRole('button', { name: /^Question 1,/ }).length;

describe('the Universal grid', () => {
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);
  const expectedCalls = [[{ y: SECTION_OFFSETS['Type III'], animated: false }]];

  it.each([
    ['sheet', () => pressButton('All questions')],
    ['pane', rotateToLandscape],
  ])('opens its %s at Type III on question 80', async (_, openGrid) => {
    await resumeMock('universal', 80);
    await openGrid();
    scrollTo.mockClear();

    await emitSectionLayouts();

    expect(scrollTo.mock.calls).toEqual(expectedCalls);
  });

  it('scrolls its pane to Type III on Next from question 75', async () => {
    await resumeMock('universal', 75);
    await rotateToLandscape();
    await emitSectionLayouts();
    scrollTo.mockClear();

    await pressButton('Next');

    expect(scrollTo.mock.calls).toEqual(expectedCalls);
  });
});

describe('a mock in two panes', () => {
  beforeEach(() => resumeMock('core', 25));

  it('shows one grid after a rotation with the sheet open', async () => {
    await pressButton('All questions');

    await rotateToLandscape();

    expect(countGrids()).toBe(1);
  });

  it('warns of an unanswered question on Finish', async () => {
    await rotateToLandscape();

    await pressButton('Finish');

    expect(queryHeading('1 question is unanswered')).toBeOnTheScreen();
  });

  it('submits a complete attempt after Finish is confirmed', async () => {
    await rotateToLandscape();
    await pressRadio(CORRECT_OPTION);

    await pressButton('Finish');
    expect(queryHeading('Every question is answered')).toBeOnTheScreen();
    await fireEvent.press(screen.getAllByRole('button', { name: 'Submit' }).at(-1)!);

    expect(screen.getByText('25/25 · 100%')).toBeOnTheScreen();
  });
});
