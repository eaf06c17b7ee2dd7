import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { BackupFileService, PickedFile } from './BackupFileService';

export const deviceBackupFiles: BackupFileService = {
  async shareFile(fileName, text): Promise<void> {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    await file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async pickFile(): Promise<PickedFile | null> {
    // Mail and chat apps often relabel a JSON file, so the picker does not filter by type.
    // The default cache copy runs on the main thread, before the caller can check sizeBytes.
    const [asset] = (await getDocumentAsync({ copyToCacheDirectory: false })).assets ?? [];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { sizeBytes: file.size, readText: () => file.text() };
  },
};
