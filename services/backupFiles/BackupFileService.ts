export type PickedFile = { sizeBytes: number; readText(): Promise<string> };

export type BackupFileService = {
  /** Offers `text` as a file through the system share sheet. */
  shareFile(fileName: string, text: string): Promise<void>;
  /** Resolves to null when the learner closes the picker. */
  pickFile(): Promise<PickedFile | null>;
};
