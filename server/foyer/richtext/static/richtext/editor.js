/* global Trix */
import {
  buildTable,
  convertPastedHtml,
  convertToEditorHtml,
  convertToStoredHtml,
  EMBEDDED_CONTENT_TYPE,
  readTableRows,
} from './conversion.js';

const UPLOAD_FAILED_MESSAGE = 'The picture wasn’t uploaded. Check your connection and try again.';
const UPLOAD_PENDING_MESSAGE = 'A picture is still uploading. Save again in a moment.';

function addToolbarButton(editorElement, { title, icon, onClick }) {
  const group = editorElement.toolbarElement.querySelector('[data-trix-button-group=block-tools]');
  const button = group.firstElementChild.cloneNode(true);
  button.removeAttribute('data-trix-attribute');
  button.title = title;
  button.ariaLabel = title;
  button.tabIndex = 0;
  button.firstElementChild.textContent = icon;
  button.addEventListener('click', onClick);
  group.append(button);
}

/** Resolves with `{url, width, height}`, or with `{detail}` after a failure. */
async function uploadImage(uploadUrl, form, file) {
  const body = new FormData();
  body.append('csrfmiddlewaretoken', form.elements.csrfmiddlewaretoken.value);
  body.append('file', file);
  try {
    return await (await fetch(uploadUrl, { method: 'POST', body })).json();
  } catch {
    return { detail: UPLOAD_FAILED_MESSAGE };
  }
}

function enableImages(container, editorElement) {
  const { editor, dataset } = editorElement;
  const form = container.closest('form');
  const errorMessage = container.querySelector('[role=alert]');
  let pendingUploadCount = 0;

  function openFilePicker() {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept: 'image/*', multiple: true });
    input.addEventListener('change', () => editor.insertFiles(input.files));
    input.click();
  }

  addToolbarButton(editorElement, { title: 'Picture', icon: 'image', onClick: openFilePicker });
  editorElement.addEventListener('trix-attachment-add', async ({ attachment }) => {
    if (!attachment.file) return;
    errorMessage.textContent = '';
    pendingUploadCount += 1;
    const result = await uploadImage(dataset.uploadUrl, form, attachment.file);
    pendingUploadCount -= 1;
    if (result.url) {
      attachment.setAttributes(result);
    } else {
      errorMessage.textContent = result.detail;
      attachment.remove();
    }
  });
  form.addEventListener('submit', (event) => {
    if (pendingUploadCount === 0) return;
    event.preventDefault();
    errorMessage.textContent = UPLOAD_PENDING_MESSAGE;
  });
}

function parseTableText(text) {
  const separator = text.includes('\t') ? '\t' : '|';
  const lines = text.split('\n').filter((line) => line.trim());
  return lines.map((line) => line.split(separator).map((cellText) => cellText.trim()));
}

function formatTableText(rows) {
  const separator = rows.flat().some((cellText) => cellText.includes('|')) ? '\t' : ' | ';
  return rows.map((cellTexts) => cellTexts.join(separator)).join('\n');
}

function enableTables(container, editorElement) {
  const { editor } = editorElement;
  const dialog = container.querySelector('dialog');
  const textArea = dialog.querySelector('textarea');
  let targetRange;

  function openDialog(range, rows) {
    targetRange = range;
    textArea.value = formatTableText(rows);
    dialog.showModal();
  }

  addToolbarButton(editorElement, {
    title: 'Table',
    icon: 'table',
    onClick: () => openDialog(editor.getSelectedRange()[1], []),
  });
  editorElement.addEventListener('click', ({ target }) => {
    const table = target.closest('table');
    if (!table) return;
    const editorDocument = editor.getDocument();
    const attachmentId = Number(table.closest('[data-trix-id]').dataset.trixId);
    const attachment = editorDocument.getAttachmentById(attachmentId);
    openDialog(editorDocument.getRangeOfAttachment(attachment), readTableRows(table));
  });
  dialog.querySelector('[data-table-cancel]').addEventListener('click', () => dialog.close());
  dialog.querySelector('[data-table-confirm]').addEventListener('click', () => {
    dialog.close();
    const rows = parseTableText(textArea.value);
    if (rows.length === 0) return;
    const content = buildTable(rows).outerHTML;
    editor.recordUndoEntry('Table');
    editor.setSelectedRange(targetRange);
    editor.insertAttachment(new Trix.Attachment({ contentType: EMBEDDED_CONTENT_TYPE, content }));
  });
}

function initializeEditor(editorElement) {
  const container = editorElement.closest('.rich-text-editor');
  const valueInput = container.querySelector('[data-rich-text-value]');
  editorElement.editor.loadHTML(convertToEditorHtml(valueInput.value));
  editorElement.addEventListener('trix-change', () => {
    valueInput.value = convertToStoredHtml(editorElement.value);
  });
  editorElement.addEventListener('trix-before-paste', ({ paste }) => {
    if (paste.html) paste.html = convertPastedHtml(paste.html);
  });
  enableImages(container, editorElement);
  enableTables(container, editorElement);
}

// An image's file name and size are not shown to members, so the editor omits them too.
Trix.config.attachments.preview = { caption: { name: false, size: false } };

for (const editorElement of document.querySelectorAll('.rich-text-editor trix-editor')) {
  if (editorElement.editor) initializeEditor(editorElement);
  else editorElement.addEventListener('trix-initialize', () => initializeEditor(editorElement));
}
