import { getDocumentAsync } from 'expo-document-picker';

import { deviceBackupFiles } from './deviceBackupFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn(async () => ({})) }));
jest.mock('expo-file-system', () => ({}));
jest.mock('expo-sharing', () => ({}));

it('does not have the picker copy a file whose size is unchecked', async () => {
  await deviceBackupFiles.pickFile();

  expect(getDocumentAsync).toHaveBeenCalledWith({ copyToCacheDirectory: false });
});
