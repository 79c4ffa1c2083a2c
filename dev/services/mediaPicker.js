function openFileChooser(accept) {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  return new Promise((resolve) => {
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const [file] = input.files;
      resolve({
        uri: URL.createObjectURL(file),
        name: file.name,
        mimeType: file.type || 'application/octet-stream',
        sizeBytes: file.size,
      });
    };
    input.click();
  });
}

/** Every source opens the browser's file chooser. `setCameraDenied` refuses the camera. */
export function createMediaPicker(pickFile = openFileChooser) {
  let isCameraDenied = false;
  return {
    setCameraDenied(isDenied) {
      isCameraDenied = isDenied;
    },
    async takePhoto() {
      if (!isCameraDenied) return pickFile('image/*');
      throw Object.assign(new Error('isCameraDenied=true'), { code: 'camera_denied' });
    },
    choosePhoto: () => pickFile('image/*'),
    chooseDocument: (mimeType = '') => pickFile(mimeType),
    recoverPhoto: async () => null,
    releaseFile: async (uri) => URL.revokeObjectURL(uri),
  };
}
