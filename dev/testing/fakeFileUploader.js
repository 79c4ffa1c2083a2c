/** Sends each upload to the fake backend. The request's `body` describes the file. */
export function createFakeFileUploader(backend) {
  return {
    async uploadFile(url, file, { headers, signal, onProgress }) {
      onProgress(0.5);
      const response = await new Promise((resolve, reject) => {
        signal.addEventListener('abort', () => reject(new Error('The upload was aborted.')));
        const init = { method: 'POST', headers, body: JSON.stringify(file) };
        backend.fetch(url, init).then(resolve, reject);
      });
      return { status: response.status, body: await response.text() };
    },
  };
}
