export const records = {
  title: 'Your data',
  working: 'Working…',
  replaceFailed:
    'That did not work, and nothing was changed. Free some space on your device and try again.',
  export: {
    title: 'Back up progress',
    hint: 'Save or send one file',
    failed: 'The backup could not be made. Free some space on your device and try again.',
    tooLarge:
      'No backup was made: your history is over the {{megabytes}} MB limit. Your progress is still on this device.',
    incomplete_one: '{{count}} damaged record could not be read and is not in the backup.',
    incomplete_other: '{{count}} damaged records could not be read and are not in the backup.',
  },
  restore: {
    title: 'Restore a backup',
    hint: 'You see what it holds first',
    failed: 'The file could not be opened. Save it to this device and pick it again.',
    question: 'Restore this backup?',
    description:
      'Saved on {{date, datetime(month: long; day: numeric; year: numeric)}}, studying for {{target}}.',
    answerCount: 'Answers',
    lessonCount: 'Lessons',
    mockCount: 'Mocks',
    warning: 'It replaces the progress and settings on this device. Your purchase is not affected.',
    confirm: 'Restore',
    done: 'Backup restored',
    refused: 'Nothing was restored',
    fault: {
      empty: 'The file is empty. Download it again or make a new backup.',
      unknownFormat:
        'This file is not a Subcool 608 backup, or it was saved in a text encoding other than UTF-8.',
      truncated: 'This backup is cut off or was edited. Download it again or make a new one.',
      newerVersion: 'This backup comes from a newer version of the app. Update the app first.',
      corrupt: 'Some records in this backup are damaged or were edited. Make a new backup.',
      tooLarge: 'This file is over {{megabytes}} MB, the limit for a backup.',
    },
  },
  reset: {
    title: 'Reset progress',
    warning:
      'This deletes your answers, lessons, mocks, streak and settings from this device. Your purchase is kept. It cannot be undone.',
    prompt: 'Type {{word}} to confirm',
    confirm: 'Reset',
  },
  writeFailed: {
    title: 'Progress is not being saved',
    message: 'Free some space and keep the app open. It will keep trying.',
  },
  quarantined: {
    title: 'Some saved data was damaged',
    message: 'Everything else loaded. You can restore a backup or a purchase in Settings.',
  },
  status: {
    slow: {
      title: 'Opening your progress',
      message: 'This is taking longer than usual.',
    },
    readFailed: {
      title: 'Your progress did not open',
      message:
        'Nothing was changed or deleted. Try again. If it keeps failing, free some space and restart your device.',
    },
    newerVersion: {
      title: 'Update the app',
      message:
        'Your progress was saved by a newer version. It is untouched, and will open once you update.',
    },
    crashed: {
      title: 'Something went wrong',
      message: 'Your progress is safe. Retry takes you back to Home.',
    },
  },
};
