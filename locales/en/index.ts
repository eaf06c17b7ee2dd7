import { coach } from './coach';
import { common } from './common';
import { home } from './home';
import { learn } from './learn';
import { legal } from './legal';
import { lightning } from './lightning';
import { mock } from './mock';
import { paywall } from './paywall';
import { practice } from './practice';
import { progress } from './progress';
import { question } from './question';
import { records } from './records';
import { reference } from './reference';
import { settings } from './settings';

export const en = {
  coach,
  common,
  home,
  learn,
  legal,
  lightning,
  mock,
  paywall,
  practice,
  progress,
  question,
  records,
  reference,
  settings,
};
