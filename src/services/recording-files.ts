import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import type { RecordingFiles } from '../../libs/platform';

/** AppDelegate.swift excludes this directory from backups. Deleting it would clear that attribute. */
const getDirectory = () => new Directory(Paths.document, 'recordings');

const getFile = (fileName: string) => new File(getDirectory(), fileName);

export const recordingFiles: RecordingFiles = {
  async pickFile() {
    const result = await getDocumentAsync({
      type: 'audio/*',
      copyToCacheDirectory: true,
    });
    if (result.canceled) {
      return undefined;
    }
    const [{ uri, name, size }] = result.assets;
    // Some Android document providers report no size.
    return { uri, name, sizeBytes: size || new File(uri).size };
  },

  async copyFile(file, fileName) {
    getDirectory().create({ idempotent: true });
    // `file.uri` is the picker's own copy in the cache; moving it leaves no duplicate.
    await new File(file.uri).move(getFile(fileName), { overwrite: true });
  },

  getUri: fileName => getFile(fileName).uri,

  async deleteFile(fileName) {
    const file = getFile(fileName);
    if (file.exists) {
      file.delete();
    }
  },

  async deleteAllFiles() {
    const directory = getDirectory();
    if (directory.exists) {
      directory.list().forEach(entry => entry.delete());
    }
  },
};
