import { speak } from 'expo-speech';

import { deviceSpeech } from './deviceSpeech';

jest.mock('expo-speech', () => ({ speak: jest.fn() }));

const getSpeechOptions = () => jest.mocked(speak).mock.lastCall![1]!;

it('requests an English voice by a language code with no region', () => {
  void deviceSpeech.speakText('Text');

  expect(getSpeechOptions().language).toBe('en');
});

it.each(['onDone', 'onStopped'] as const)('resolves on %s', async callbackName => {
  const completion = deviceSpeech.speakText('Text');

  getSpeechOptions()[callbackName]!();

  await expect(completion).resolves.toBeUndefined();
});

it('rejects on an engine error', async () => {
  const completion = deviceSpeech.speakText('Text');

  getSpeechOptions().onError!(new Error('Synthesis failed'));

  await expect(completion).rejects.toThrow('Synthesis failed');
});
