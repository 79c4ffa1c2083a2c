// The first match wins. `preview` names the view that shows the type inside the app.
const FILE_TYPES = [
  { pattern: /^application\/pdf$/, icon: 'file-text', preview: 'pdf' },
  { pattern: /^image\/(jpeg|png|gif|webp|heic|avif)$/, icon: 'image', preview: 'image' },
  { pattern: /^image\//, icon: 'image' },
  { pattern: /^audio\//, icon: 'music' },
  { pattern: /^video\//, icon: 'film' },
  { pattern: /spreadsheet|excel|csv/, icon: 'grid' },
  { pattern: /presentation|powerpoint/, icon: 'monitor' },
  { pattern: /zip|x-tar|compressed/, icon: 'archive' },
  { pattern: /text|word|rtf/, icon: 'file-text' },
];
const UNKNOWN_FILE_TYPE = { icon: 'file' };

export function getFileType({ mimeType }) {
  return FILE_TYPES.find(({ pattern }) => pattern.test(mimeType)) ?? UNKNOWN_FILE_TYPE;
}
