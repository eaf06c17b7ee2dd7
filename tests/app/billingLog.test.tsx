import { type BillingFakeMode, createBillingFake } from '../../dev/billing-fake';
import { openLesson, pressButton } from '../support/actions';
import { launchApp } from '../support/launchApp';

/** Returns the `logError` mock. */
async function openPaywall(mode: BillingFakeMode) {
  const logError = jest.fn();
  await launchApp({ services: { billing: createBillingFake({ mode }), logError } });
  await openLesson('Lesson core-alpha 2');
  return logError;
}

it('logs the cause of a failed offers request', async () => {
  const logError = await openPaywall('unreachable');

  expect(logError).toHaveBeenCalledWith(
    'Billing getOffers failed with reason unreachable',
    expect.objectContaining({ code: 'ERR_STORE_UNREACHABLE' }),
  );
});

it.each([
  ['purchase', 'Subscribe'],
  ['restore', 'Restore'],
])('logs the cause of a failed %s', async (operationName, buttonName) => {
  const logError = await openPaywall('fail');

  await pressButton(buttonName);

  expect(logError).toHaveBeenCalledWith(
    `Billing ${operationName} failed with reason refused`,
    expect.objectContaining({ code: 'ERR_STORE_REFUSED' }),
  );
});

it('logs nothing for a cancelled purchase', async () => {
  const logError = await openPaywall('cancel');

  await pressButton('Subscribe');

  expect(logError).not.toHaveBeenCalled();
});
