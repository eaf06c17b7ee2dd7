import { speak, stop } from 'expo-speech';

import type { SpeechService } from './SpeechService';

export const deviceSpeech: SpeechService = {
  speakText: text =>
    new Promise((resolve, reject) => {
      speak(text, {
        language: 'en-US',
        // A separate iOS audio session ducks other audio and handles interruptions.
        useApplicationAudioSession: false,
        onDone: () => resolve(),
        onStopped: () => resolve(),
        onError: reject,
      });
    }),
  stopSpeaking: () => stop(),
};
