import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';

import type { CaptureSequence } from './CaptureSequence';
import type { AppDriver } from '../support/AppDriver';
import { START_TIME } from '../support/test';

async function openCoreGauge(app: AppDriver) {
  await app.pressButton(/Core: .* 100$/);
}

async function pickExamDate(app: AppDriver, daysLeft: number) {
  await app.pressButton(app.t('common.longDate', { date: addDays(START_TIME, daysLeft) }));
}

export const overviewSequences: Record<string, CaptureSequence> = {
  'first-use': async (app, capture) => {
    await app.openScenario('fresh-install');
    await capture('onboarding');
    await app.pressRow(app.t('common.exam.t2'), 'radio');
    await app.pressButton(app.t('settings.onboarding.start'));
    await capture('home');
    await openCoreGauge(app);
    await capture('readiness');
    await app.pressBack();
    await app.openTile('mock');
    await capture('mock-exams');
    await app.pressRow(app.t('mock.title.core'));
    await capture('mock-rules');
    await app.pressButton(app.t('common.close'));
    await app.pressBack();
    for (const area of ['weakSpots', 'review'] as const) {
      await app.openTile(area);
      await capture(area);
      await app.pressButton(app.t('common.close'));
    }
    for (const area of ['learn', 'progress', 'practice'] as const) {
      await app.openTab(area);
      await capture(area);
    }
    await app.pressTab(app.t('common.exam.t2'));
    await capture('practice-locked');
  },

  midway: async (app, capture) => {
    await app.openScenario('paid-midway');
    await capture('home');
    await app.scrollToText(app.t('coach.plan.title'));
    await capture('plan');
    await openCoreGauge(app);
    await capture('readiness');
    await app.scrollToText(app.t('coach.breakdown.title'));
    await capture('readiness-breakdown');
    await app.pressBack();
    for (const area of ['learn', 'practice', 'progress'] as const) {
      await app.openTab(area);
      await capture(area);
    }
    await app.scrollToText(app.t('progress.streakAndLevel'));
    await capture('progress-calendar');
  },

  coach: async (app, capture) => {
    await app.openScenario('ready-to-book');
    await capture('time-to-book');
    await openCoreGauge(app);
    await capture('readiness-ready');
    await app.pressBack();
    await app.pressButton(app.t('coach.examDate.noDate'));
    await pickExamDate(app, 3);
    await capture('ready-with-date');
    await app.page.clock.fastForward(3 * millisecondsInDay);
    await app.scrollToText(app.t('coach.schedule.examToday'));
    await capture('exam-today');
    await app.page.clock.setSystemTime(START_TIME);

    await app.openScenario('paid-new');
    await app.pressButton(app.t('coach.examDate.noDate'));
    await capture('exam-date');
    await pickExamDate(app, 2);
    await app.scrollToText(app.t('coach.plan.title'));
    await capture('date-too-close');
    await app.page.clock.fastForward(4 * millisecondsInDay);
    await capture('date-passed');
  },
};
