import type { PickedFile, RecordingFiles } from '../../libs/platform';

const CACHE_NAME = 'recordings';

function pickFile(): Promise<PickedFile | undefined> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
    });
    input.oncancel = () => resolve(undefined);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(
        file && {
          uri: URL.createObjectURL(file),
          name: file.name,
          sizeBytes: file.size,
        },
      );
    };
    input.click();
  });
}

/** Keeps imported files in the Cache API, so that they survive a reload. */
export async function createBrowserRecordingFiles(): Promise<RecordingFiles> {
  const cache = await caches.open(CACHE_NAME);
  const uris = new Map<string, string>();
  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    if (response) {
      uris.set(
        new URL(request.url).pathname.slice(1),
        URL.createObjectURL(await response.blob()),
      );
    }
  }
  const deleteFile = async (fileName: string): Promise<void> => {
    uris.delete(fileName);
    await cache.delete(`/${fileName}`);
  };
  return {
    pickFile,
    copyFile: async ({ uri }, fileName) => {
      await cache.put(
        `/${fileName}`,
        new Response(await (await fetch(uri)).blob()),
      );
      uris.set(fileName, uri);
    },
    getUri: fileName => uris.get(fileName) ?? '',
    deleteFile,
    deleteAllFiles: async () => {
      await Promise.all([...uris.keys()].map(deleteFile));
    },
  };
}
