export type SpeechService = {
  /** Speaks `text` in English. Resolves when it ends or is stopped; rejects on an engine error. */
  speakText(text: string): Promise<void>;
  stopSpeaking(): Promise<void>;
};
