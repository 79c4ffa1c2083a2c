// The first match wins. `preview` names the view that shows the type inside the app.
const FILE_TYPES = [
  { pattern: /^application\/pdf$/, icon: 'file-text', tone: 'danger', preview: 'pdf' },
  {
    pattern: /^image\/(jpeg|png|gif|webp|heic|avif)$/,
    icon: 'image',
    tone: 'warning',
    preview: 'image',
  },
  { pattern: /^image\//, icon: 'image', tone: 'warning' },
  { pattern: /^audio\//, icon: 'music' },
  { pattern: /^video\//, icon: 'film' },
  { pattern: /spreadsheet|excel|csv/, icon: 'grid', tone: 'success' },
  { pattern: /presentation|powerpoint/, icon: 'monitor' },
  { pattern: /zip|x-tar|compressed/, icon: 'archive' },
  { pattern: /text|word|rtf/, icon: 'file-text' },
];
const DEFAULT_FILE_TYPE = { icon: 'file', tone: 'muted' };

export function getFileType({ mimeType }) {
  return { ...DEFAULT_FILE_TYPE, ...FILE_TYPES.find(({ pattern }) => pattern.test(mimeType)) };
}
