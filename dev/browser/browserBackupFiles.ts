import type { BackupFileService } from '../../services/backupFiles/BackupFileService';

/** A download and a file input, in place of the share sheet and the document picker. */
export const browserBackupFiles: BackupFileService = {
  async shareFile(fileName, text): Promise<void> {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    link.download = fileName;
    link.click();
  },

  pickFile: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
      };
      input.click();
    }),
};
