// Stores the files in the browser's Cache Storage, which survives a page reload.
import type {PdfStorage} from '../../src/adapters/PdfStorage';

const ROOT_URI = `${location.origin}/pdfs/`;

function openCache(): Promise<Cache> {
  return caches.open('pdfs');
}

function getFileUri(path: string): string {
  return `${ROOT_URI}${path}`;
}

export async function readPreviewFile(fileUri: string): Promise<Blob> {
  const response = await caches.match(fileUri);
  if (!response) {
    throw new Error(`No file at ${fileUri}`);
  }
  return response.blob();
}

async function writeFile(path: string, content: Blob): Promise<void> {
  const cache = await openCache();
  await cache.put(getFileUri(path), new Response(content));
}

async function deleteFile(path: string): Promise<void> {
  const cache = await openCache();
  await cache.delete(getFileUri(path));
}

export const previewPdfStorage: PdfStorage = {
  async downloadFile({url, path, signal, onProgress}) {
    const {status, headers, body} = await fetch(url, {
      signal,
      cache: 'no-store',
    });
    if (status !== 200 || !body) {
      throw new Error(`GET ${url} returned status ${status}`);
    }
    const totalBytes = Number(headers.get('Content-Length')) || null;
    let receivedBytes = 0;
    const progressStream = new TransformStream<Uint8Array>({
      transform(chunk, controller) {
        receivedBytes += chunk.length;
        onProgress({receivedBytes, totalBytes});
        controller.enqueue(chunk);
      },
    });
    const content = await new Response(body.pipeThrough(progressStream)).blob();
    await writeFile(path, content);
    return content.size;
  },

  async readPrefix(path, byteCount) {
    const content = await readPreviewFile(getFileUri(path));
    return content.slice(0, byteCount).text();
  },

  async moveFile(sourcePath, targetPath) {
    await writeFile(targetPath, await readPreviewFile(getFileUri(sourcePath)));
    await deleteFile(sourcePath);
  },

  async listPaths() {
    const cache = await openCache();
    const requests = await cache.keys();
    return requests.map(({url}) => url.slice(ROOT_URI.length));
  },

  deleteFile,
  getFileUri,
};
