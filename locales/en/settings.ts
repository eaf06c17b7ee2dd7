export const settings = {
  title: 'Settings',
  onboarding: {
    tagline: 'Get ready for the EPA Section 608 exam. Works offline, with no account.',
    start: 'Start studying',
  },
  language: 'Language',
  englishContentNote: 'Questions and lessons are in English only.',
  target: 'Which card do you need?',
  targetHint: {
    t1: 'Small appliances, 5 lb or less',
    t2: 'High-pressure systems, such as splits',
    t3: 'Low-pressure chillers',
    universal: 'All three types',
  },
  targetNote: 'Core is always included. Switching keeps all your progress.',
  study: 'Study',
  dailyGoal: 'Daily goal, in questions',
  notSet: 'Not set',
  reminder: {
    title: 'Daily reminder',
    hint: 'One notification a day',
    deniedHint: 'Notifications are off for this app. Allow them in system settings.',
    openSystemSettings: 'Open system settings',
    time: 'Reminder time',
    notificationTitle: 'Time to study',
    notificationBody: 'A few questions today get you closer to your 608 card.',
  },
  display: 'Display',
  appearance: 'Appearance',
  appearances: {
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  about: 'About',
  coverage:
    'Written for people testing in 2027. Covers A2L refrigerants and the AIM Act beside the CFC and HCFC rules.',
  contentVersion:
    'Content version {{contentVersion}}. Rules checked on {{date, datetime(month: long; day: numeric; year: numeric)}}.',
};
