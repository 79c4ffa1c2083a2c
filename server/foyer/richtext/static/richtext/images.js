import { crel, Figure, Plugin } from 'django-prose-editor/editor';

const UPLOAD_STARTED_MESSAGE = 'Uploading…';
const UPLOAD_PENDING_MESSAGE = 'A picture is still uploading. Save again in a moment.';
const UPLOAD_FAILED_MESSAGE = 'The picture wasn’t uploaded. Check your connection and try again.';
const FOREIGN_IMAGE_MESSAGE =
  'Pictures in the pasted text were left out. Save them to your computer and add them with the picture button.';

function parseHtml(html) {
  return new DOMParser().parseFromString(html, 'text/html');
}

/** Resolves with `{url, width, height}`, or with `{detail}` after a failure. */
async function uploadImage({ uploadUrl, form }, file) {
  const body = new FormData();
  body.append('csrfmiddlewaretoken', form.elements.csrfmiddlewaretoken.value);
  body.append('file', file);
  try {
    return await (await fetch(uploadUrl, { method: 'POST', body })).json();
  } catch {
    return { detail: UPLOAD_FAILED_MESSAGE };
  }
}

/** Inserts after the selection, with a paragraph in which typing continues. */
function insertFigure(editor, { url, width, height }) {
  const image = { type: 'image', attrs: { src: url, alt: '', width, height } };
  const content = [{ type: 'figure', content: [image] }, { type: 'paragraph' }];
  editor.commands.insertContentAt(editor.state.selection.to, content);
}

async function insertFiles({ editor, options, storage }, files) {
  const errorMessages = [];
  options.statusElement.textContent = UPLOAD_STARTED_MESSAGE;
  storage.pendingUploadCount += files.length;
  for (const file of files) {
    const result = await uploadImage(options, file);
    storage.pendingUploadCount -= 1;
    if (result.url) insertFigure(editor, result);
    else errorMessages.push(`${file.name}: ${result.detail}`);
  }
  options.statusElement.textContent = errorMessages.join(' ');
}

function openFilePicker(extension) {
  const input = crel('input', { type: 'file', accept: 'image/*', multiple: true });
  input.addEventListener('change', () => insertFiles(extension, [...input.files]));
  input.click();
}

/** Word and Excel add a rendering of the copied text as a file, which is ignored. */
function listTransferredFiles(dataTransfer) {
  const hasText = parseHtml(dataTransfer.getData('text/html')).body.textContent.trim() !== '';
  return hasText ? [] : [...dataTransfer.files];
}

function handlePaste(extension, { clipboardData }) {
  const files = listTransferredFiles(clipboardData);
  if (files.length === 0) return false;
  insertFiles(extension, files);
  return true;
}

function handleDrop(extension, { dataTransfer, clientX, clientY }) {
  const { view, commands } = extension.editor;
  const files = listTransferredFiles(dataTransfer);
  if (view.dragging || files.length === 0) return false;
  commands.setTextSelection(view.posAtCoords({ left: clientX, top: clientY }).pos);
  insertFiles(extension, files);
  return true;
}

/** The server refuses a document with an image that it does not store. */
function removeForeignImages({ imageUrlPrefix, statusElement }, html) {
  const { images, documentElement } = parseHtml(html);
  const foreignImages = [...images].filter(({ src }) => !src.startsWith(imageUrlPrefix));
  if (foreignImages.length === 0) return html;
  statusElement.textContent = FOREIGN_IMAGE_MESSAGE;
  for (const image of foreignImages) image.remove();
  return documentElement.outerHTML;
}

/** A figure whose image is picked, pasted or dropped, and uploaded to `uploadUrl`. */
export const UploadedFigure = Figure.extend({
  addOptions: () => ({ form: null, statusElement: null, uploadUrl: '', imageUrlPrefix: '' }),

  addStorage: () => ({ pendingUploadCount: 0 }),

  // Web pages also wrap tables and quotations in <figure>.
  parseHTML: () => [{ tag: 'figure:has(img[src])' }],

  onCreate() {
    this.options.form.addEventListener('submit', (event) => {
      if (this.storage.pendingUploadCount === 0) return;
      event.preventDefault();
      this.options.statusElement.textContent = UPLOAD_PENDING_MESSAGE;
    });
  },

  addMenuItems({ menu, buttons }) {
    // Replaces the default item of the same name, which asks for a URL.
    menu.defineItem({
      name: 'figure',
      groups: 'nodes',
      button: buttons.material('image', 'Picture'),
      command: () => openFilePicker(this),
    });
  },

  addProseMirrorPlugins() {
    const props = {
      handlePaste: (view, event) => handlePaste(this, event),
      handleDrop: (view, event) => handleDrop(this, event),
      transformPastedHTML: (html) => removeForeignImages(this.options, html),
    };
    return [new Plugin({ props })];
  },
});
