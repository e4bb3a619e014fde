import { getDocumentAsync } from 'expo-document-picker';
import { recordingFiles } from './recording-files';

/** Maps each existing URI to its size in bytes. */
const mockEntries = new Map<string, number>();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...segments: (string | Entry)[]) {
      this.uri = segments
        .map(segment => (typeof segment === 'string' ? segment : segment.uri))
        .join('/');
    }
    get exists() {
      return mockEntries.has(this.uri);
    }
    get size() {
      return mockEntries.get(this.uri) ?? 0;
    }
    create() {
      mockEntries.set(this.uri, 0);
    }
    delete() {
      if (!mockEntries.delete(this.uri)) {
        throw new Error(`${this.uri} does not exist`);
      }
    }
    list() {
      return [...mockEntries.keys()]
        .filter(uri => uri.startsWith(`${this.uri}/`))
        .map(uri => new Entry(uri));
    }
    async move(destination: Entry) {
      mockEntries.set(destination.uri, this.size);
      this.delete();
    }
  }
  return { Directory: Entry, File: Entry, Paths: { document: 'documents' } };
});

const { pickFile, copyFile, getUri, deleteFile, deleteAllFiles } =
  recordingFiles;
const PICKED_FILE = { uri: 'cache/1.mp3', name: 'adhan.mp3', sizeBytes: 900 };

function setPickedSize(size: number | undefined) {
  const { uri, name } = PICKED_FILE;
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri, name, size, lastModified: 0 }],
  });
}

beforeEach(() => {
  mockEntries.clear();
  mockEntries.set(PICKED_FILE.uri, PICKED_FILE.sizeBytes);
});

test('pickFile offers audio files and returns the selection', async () => {
  setPickedSize(900);
  expect(await pickFile()).toEqual(PICKED_FILE);
  expect(getDocumentAsync).toHaveBeenCalledWith({
    type: 'audio/*',
    copyToCacheDirectory: true,
  });
});

test('pickFile measures a file whose provider reports no size', async () => {
  setPickedSize(undefined);
  expect(await pickFile()).toEqual(PICKED_FILE);
});

test('pickFile resolves to undefined on cancel', async () => {
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile()).toBeUndefined();
});

test('copyFile leaves one file, in the directory that is excluded from backups', async () => {
  await copyFile(PICKED_FILE, 'a.mp3');
  expect([...mockEntries.keys()]).toEqual([
    'documents/recordings',
    'documents/recordings/a.mp3',
  ]);
});

test('deleteFile deletes the file', async () => {
  await copyFile(PICKED_FILE, 'a.mp3');
  await deleteFile('a.mp3');
  expect(mockEntries.has(getUri('a.mp3'))).toBe(false);
});

test('deleteFile accepts a missing file', async () => {
  await expect(deleteFile('a.mp3')).resolves.toBeUndefined();
});

test('deleteAllFiles keeps the directory, which has the backup exclusion', async () => {
  await copyFile(PICKED_FILE, 'a.mp3');
  await deleteAllFiles();
  expect([...mockEntries.keys()]).toEqual(['documents/recordings']);
});
