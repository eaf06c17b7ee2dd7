import { recordRenderedTexts } from './support/renderedTexts';
import { startLightningRound } from '../support/actions';
import { advanceTime } from '../support/device';
import { launchApp } from '../support/launchApp';

it('re-renders only the timer on each Lightning tick', async () => {
  await launchApp();
  await startLightningRound();
  // The tab navigator renders once more on a timer that it starts at launch.
  await advanceTime(1000);

  for (let seconds = 58; seconds > 0; seconds -= 1) {
    expect(await recordRenderedTexts(() => advanceTime(1000))).toEqual([`${seconds} s`]);
  }
});
