import { fireEvent, screen } from '@testing-library/react-native';

import { createRemindersFake } from '../../dev/reminders-fake';
import { type ReminderPermission } from '../../services/reminders/ReminderService';
import { DeviceTimePicker } from '../../services/timePicker/DeviceTimePicker';
import {
  changeSetting,
  confirmReset,
  pressButton,
  pressRadio,
  pressTab,
  queryButton,
  queryHeading,
  setSwitch,
} from '../support/actions';
import { setAppState } from '../support/device';
import { buildAnswers, buildMockInProgress, buildSubmittedMock } from '../support/fixtureHistory';
import { launchApp, launchPaidApp } from '../support/launchApp';

describe('the target', () => {
  beforeEach(async () => {
    const events = [...buildSubmittedMock('t2', [20]), ...buildMockInProgress('t2', 9)];
    await launchPaidApp({ settings: { target: 't2' }, events });
    await changeSetting(/^Type III/);
  });

  it('hides the gauge of a section that it leaves out', () => {
    expect(queryButton(/^Readiness in Type/)).toHaveAccessibleName(/^Readiness in Type III:/);
  });

  it('hides the mock in progress of that section', () => {
    expect(queryButton(/^Continue/)).toBeNull();
  });

  it('hides the weak spots of that section', () => {
    expect(queryButton(/^Weak Spots/)).toHaveAccessibleName('Weak Spots');
  });

  it('hides the mock history of that section', async () => {
    await pressButton('Mock Exams');

    expect(queryHeading('No attempts yet')).toBeOnTheScreen();
  });

  it('restores those records, a mock in progress included, when it changes back', async () => {
    await changeSetting(/^Type II(?!I)/);

    expect(queryButton(/^Readiness in Type II: .*, 80 of 100/)).toBeOnTheScreen();
    expect(queryButton('Weak Spots, 5 waiting')).toBeOnTheScreen();
    await pressButton(/^Continue Type II mock/);
    expect(screen.getByText('Question 10 of 25')).toBeOnTheScreen();
  });

  it('selects Core in a tab whose selected section it hides', async () => {
    await pressTab('Practice');
    await pressTab('Type III');
    await pressTab('Home');

    await changeSetting(/^Type II(?!I)/);

    await pressTab('Practice');
    expect(screen.getByRole('tab', { name: 'Core' })).toBeSelected();
  });
});

describe('the daily reminder', () => {
  const getReminderSwitch = () => screen.getByRole('switch', { name: 'Daily reminder' });

  async function openSettings(permission: ReminderPermission, reminderTime: string | null = null) {
    const reminders = createRemindersFake(permission);
    await launchApp({
      settings: { reminderTime },
      services: { reminders, TimePicker: DeviceTimePicker },
    });
    await pressButton('Settings');
    return reminders;
  }

  it('requests the permission only when it is turned on', async () => {
    const reminders = await openSettings('undetermined');
    expect(reminders.permission).toBe('undetermined');

    await setSwitch('Daily reminder', true);

    expect(getReminderSwitch()).toBeChecked();
    expect(reminders.scheduledReminder).toMatchObject({ title: 'Time to study' });
  });

  it('moves to the picked time', async () => {
    const reminders = await openSettings('granted', '19:00');
    await pressButton(/^Reminder time/);

    const timestamp = new Date(2027, 0, 15, 6, 30).getTime();
    await fireEvent(screen.getByTestId('time-picker'), 'change', { nativeEvent: { timestamp } });
    await pressButton('Save');

    expect(reminders.scheduledReminder).toMatchObject({ time: '06:30' });
    expect(queryButton(/^Reminder time/)).toHaveTextContent(/6:30\sAM/);
  });

  it('is scheduled at launch from the saved time', async () => {
    const reminders = await openSettings('granted', '06:30');

    expect(reminders.scheduledReminder).toMatchObject({ time: '06:30' });
  });

  it('is cancelled when it is turned off', async () => {
    const reminders = await openSettings('granted', '06:30');

    await setSwitch('Daily reminder', false);

    expect(reminders.scheduledReminder).toBeNull();
  });

  it('is cancelled by Reset', async () => {
    const reminders = await openSettings('granted', '06:30');
    await pressButton('Back');

    await confirmReset();

    expect(reminders.scheduledReminder).toBeNull();
  });

  it('is rewritten when the language changes', async () => {
    const reminders = await openSettings('granted', '06:30');

    await pressRadio('Español');

    expect(reminders.scheduledReminder).toMatchObject({ time: '06:30', title: 'Hora de estudiar' });
  });

  it('is disabled with a hint on return after the permission is withdrawn', async () => {
    const reminders = await openSettings('granted', '06:30');

    await setAppState('background');
    reminders.permission = 'denied';
    await setAppState('active');

    expect(getReminderSwitch()).toBeDisabled();
    expect(getReminderSwitch()).not.toBeChecked();
    expect(screen.getByText(/^Notifications are off/)).toBeOnTheScreen();
  });

  it('is scheduled again after the permission is granted in system settings', async () => {
    const reminders = await openSettings('denied', '06:30');

    await pressButton('Open system settings');
    await setAppState('active');

    expect(reminders.scheduledReminder).toMatchObject({ time: '06:30' });
  });

  it('keeps the saved time when a new device has to ask for the permission again', async () => {
    const reminders = await openSettings('undetermined', '06:30');

    await setSwitch('Daily reminder', true);

    expect(reminders.scheduledReminder).toMatchObject({ time: '06:30' });
  });
});

describe('Reset', () => {
  it.each(['', 'RESE', 'RE SET'])('stays disabled for the text "%s"', async typedText => {
    await launchApp();

    await confirmReset(typedText);

    expect(queryButton('Reset')).toBeDisabled();
  });

  it('ignores letter case and surrounding spaces, and returns to Onboarding', async () => {
    await launchApp();

    await confirmReset(' reset ');

    expect(queryButton('Start studying')).toBeOnTheScreen();
  });
});

it('re-evaluates only today when the daily goal changes', async () => {
  await launchApp({ events: [...buildAnswers(10, { daysAgo: 1 }), ...buildAnswers(10)] });

  await changeSetting('10');

  await pressTab('Progress');
  expect(screen.getByRole('img', { name: 'March 9: 10 answers' })).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'March 10: 10 answers, goal met' })).toBeOnTheScreen();
});

it('applies the dark appearance to the screens at once', async () => {
  await launchApp();

  await changeSetting('Dark');

  expect(queryHeading('Exam readiness')).toHaveStyle({ color: '#F2F4F2' });
});

it('applies the dark appearance to the native controls at once', async () => {
  const applyAppearance = jest.fn();
  await launchApp({ services: { applyAppearance } });

  await changeSetting('Dark');

  expect(applyAppearance).toHaveBeenLastCalledWith('dark');
});

it('translates the calendar of a Progress tab that is already open', async () => {
  await launchApp();
  await pressTab('Progress');
  await pressTab('Home');

  await changeSetting('Español');

  await pressTab('Progreso');
  expect(screen.getByText(/^marzo de 2027$/i)).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: /^10 de marzo/ })).toBeOnTheScreen();
});

it.each([
  ['the disclaimer', /not affiliated with EPA/],
  ['the content version with the date the rules were checked', /version 0\.1.*January 9, 2027/],
])('shows %s', async (_, expectedText) => {
  await launchApp();

  await pressButton('Settings');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
