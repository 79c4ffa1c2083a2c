/** Uploads with XMLHttpRequest, which reports progress where fetch does not. */
export function createFileUploader() {
  async function uploadFile(url, { uri, name }, { headers, signal, onProgress }) {
    const body = new FormData();
    body.append('name', name);
    body.append('file', await (await window.fetch(uri, { signal })).blob());

    const request = new XMLHttpRequest();
    request.open('POST', url);
    for (const header of Object.entries(headers)) request.setRequestHeader(...header);
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    signal.addEventListener('abort', () => request.abort());
    return new Promise((resolve, reject) => {
      request.onloadend = () => {
        if (request.status === 0) reject(new Error(`Upload got no response: url=${url}`));
        else resolve({ status: request.status, body: request.responseText });
      };
      request.send(body);
    });
  }

  return { uploadFile };
}
