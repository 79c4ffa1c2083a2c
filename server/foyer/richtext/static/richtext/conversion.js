const BLOCK_SELECTOR = 'p, div, h1, h2, h3, h4, h5, h6, ul, ol, li, blockquote, pre, figure';
// Trix flattens these elements into plain text, and keeps an attachment's content unchanged.
const EMBEDDED_SELECTOR = 'table, hr, dl';
export const EMBEDDED_CONTENT_TYPE = 'application/vnd.foyer.embedded-html';

function parseHtml(html) {
  return new DOMParser().parseFromString(html, 'text/html').body;
}

export function readTableRows(table) {
  return [...table.rows].map((row) =>
    [...row.cells].map((cell) => cell.textContent.replace(/\s+/g, ' ').trim()),
  );
}

/** Builds a table from `rows` of cell texts. The first row holds the headings. */
export function buildTable(rows) {
  const table = document.createElement('table');
  for (const [rowIndex, cellTexts] of rows.entries()) {
    const row = table.insertRow();
    for (const cellText of cellTexts) {
      row.appendChild(document.createElement(rowIndex === 0 ? 'th' : 'td')).textContent = cellText;
    }
  }
  return table;
}

function replaceWithAttachment(element, attachment, attributes = {}) {
  const figure = element.ownerDocument.createElement('figure');
  figure.dataset.trixAttachment = JSON.stringify(attachment);
  figure.dataset.trixAttributes = JSON.stringify(attributes);
  element.replaceWith(figure);
}

/** Trix makes an empty block of the whitespace between two blocks, which splits a list. */
function removeWhitespaceAroundBlocks(body) {
  for (const block of body.querySelectorAll(BLOCK_SELECTOR)) {
    for (const sibling of [block.previousSibling, block.nextSibling]) {
      if (sibling?.nodeName === '#text' && !sibling.data.trim()) sibling.remove();
    }
  }
}

export function convertToEditorHtml(storedHtml) {
  const body = parseHtml(storedHtml);
  removeWhitespaceAroundBlocks(body);
  for (const element of body.querySelectorAll(EMBEDDED_SELECTOR)) {
    replaceWithAttachment(element, {
      contentType: EMBEDDED_CONTENT_TYPE,
      content: element.outerHTML,
    });
  }
  for (const image of body.querySelectorAll('img:not([src])')) image.remove();
  for (const image of body.querySelectorAll('img')) {
    const figure = image.closest('figure');
    const isOnlyImage = figure?.querySelectorAll('img').length === 1;
    const { src: url, width, height, alt } = image;
    replaceWithAttachment(
      isOnlyImage ? figure : image,
      { contentType: 'image', url, width, height },
      { caption: (isOnlyImage && figure.textContent.trim()) || alt },
    );
  }
  return body.innerHTML;
}

function buildFigure(ownerDocument, { url, width, height }, { caption = '' }) {
  const figure = ownerDocument.createElement('figure');
  const image = figure.appendChild(ownerDocument.createElement('img'));
  Object.assign(image, { src: url ?? '', alt: caption, width, height });
  if (caption) figure.appendChild(ownerDocument.createElement('figcaption')).textContent = caption;
  return figure;
}

export function convertToStoredHtml(editorHtml) {
  const body = parseHtml(editorHtml);
  for (const element of body.querySelectorAll('[data-trix-attachment]')) {
    const attachment = JSON.parse(element.dataset.trixAttachment);
    const attributes = JSON.parse(element.dataset.trixAttributes ?? '{}');
    if (attachment.content) element.replaceWith(...parseHtml(attachment.content).childNodes);
    else element.replaceWith(buildFigure(body.ownerDocument, attachment, attributes));
  }
  return body.innerHTML;
}

/** Trix renders an attachment's content unsanitised, so pasted content is rebuilt from its text. */
export function convertPastedHtml(pastedHtml) {
  const body = parseHtml(convertToStoredHtml(pastedHtml));
  for (const element of body.querySelectorAll('[data-trix-attachment]')) {
    element.removeAttribute('data-trix-attachment');
  }
  for (const element of body.querySelectorAll(EMBEDDED_SELECTOR)) {
    if (element.matches('table')) element.replaceWith(buildTable(readTableRows(element)));
    else if (element.matches('hr')) element.replaceWith(document.createElement('hr'));
    else element.replaceWith(element.textContent);
  }
  return convertToEditorHtml(body.innerHTML);
}
