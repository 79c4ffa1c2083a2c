const CACHE_NAME = 'foyer-files';

function buildCacheUrl(path) {
  const encodedPath = path.split('/').filter(Boolean).map(encodeURIComponent).join('/');
  return `${window.location.origin}/documents/${encodedPath}`;
}

async function readBody(response, onProgress) {
  const totalBytes = Number(response.headers.get('Content-Length'));
  const chunks = [];
  let receivedBytes = 0;
  const reader = response.body.getReader();
  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    chunks.push(result.value);
    receivedBytes += result.value.length;
    onProgress?.(totalBytes > 0 ? receivedBytes / totalBytes : 0);
  }
  return new Blob(chunks, { type: response.headers.get('Content-Type') });
}

/** Keeps files in the browser's Cache Storage. Opening or sharing saves and records one. */
export function createFileStore() {
  const sharedFiles = [];
  const openCache = () => window.caches.open(CACHE_NAME);

  async function readBlob(path) {
    const response = await (await openCache()).match(buildCacheUrl(path));
    return response?.blob();
  }

  async function writeBlob(path, blob) {
    await (await openCache()).put(buildCacheUrl(path), new Response(blob));
  }

  async function getUri(path) {
    const blob = await readBlob(path);
    return blob ? URL.createObjectURL(blob) : 'blob:missing';
  }

  async function shareFile(path, { mimeType } = {}) {
    const link = document.createElement('a');
    link.href = await getUri(path);
    link.download = path.split('/').pop();
    link.click();
    sharedFiles.push({ path, mimeType });
  }

  return {
    sharedFiles,
    getUri,
    getSize: async (path) => (await readBlob(path))?.size ?? null,
    async readBase64(path) {
      const bytes = new Uint8Array(await (await readBlob(path)).arrayBuffer());
      return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
    },
    async copyFile(sourceUri, path) {
      await writeBlob(path, await (await window.fetch(sourceUri)).blob());
    },
    async downloadFile(url, path, { headers, onProgress, signal } = {}) {
      const response = await window.fetch(url, { headers, signal });
      const { ok, status } = response;
      if (!ok) throw Object.assign(new Error(`Download failed: status=${status}`), { status });
      await writeBlob(path, await readBody(response, onProgress));
    },
    async deleteFile(path) {
      await (await openCache()).delete(buildCacheUrl(path));
    },
    async deleteDirectory(path, { keptName } = {}) {
      const cache = await openCache();
      const prefix = `${buildCacheUrl(path)}/`;
      const isKept = (url) => keptName && url.startsWith(`${prefix}${keptName}/`);
      const requests = (await cache.keys()).filter(
        ({ url }) => url.startsWith(prefix) && !isKept(url),
      );
      await Promise.all(requests.map((request) => cache.delete(request)));
    },
    openFile: shareFile,
    shareFile,
  };
}
