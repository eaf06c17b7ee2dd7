import { speak, stop } from 'expo-speech';

import type { SpeechService } from './SpeechService';

export const deviceSpeech: SpeechService = {
  speakText: text =>
    new Promise((resolve, reject) => {
      speak(text, {
        // Android rejects a tag with a region, such as en-US, and uses the device's language instead.
        language: 'en',
        // A separate iOS audio session ducks other audio and handles interruptions.
        useApplicationAudioSession: false,
        onDone: () => resolve(),
        onStopped: () => resolve(),
        onError: reject,
      });
    }),
  stopSpeaking: () => stop(),
};
