// The editor's schema. markup.py allows every tag and attribute that it produces.
import * as prose from 'django-prose-editor/editor';

import { UploadedFigure } from './images.js';

/** Markdown rules would remove the asterisks of "5 * 3 * 2" as it is typed or pasted. */
function removeMarkdownRules(extension) {
  return extension.extend({ addInputRules: () => [], addPasteRules: () => [] });
}

// The type `disc` has no equivalent in the `type` attribute of <ol>.
const LIST_TYPES = prose.OrderedList.options.listTypes.filter(({ type }) => type !== 'disc');

const EXTENSIONS = [
  prose.Document,
  prose.Paragraph,
  prose.Text,
  prose.HardBreak,
  prose.Heading,
  prose.Blockquote,
  prose.CodeBlock,
  prose.HorizontalRule,
  prose.BulletList,
  prose.OrderedList.configure({ listTypes: LIST_TYPES }),
  prose.ListItem,
  prose.Table,
  prose.TableRow,
  prose.TableHeader,
  prose.TableCell,
  prose.Caption,
  ...[prose.Image, prose.Bold, prose.Italic, prose.Strike, prose.Code].map(removeMarkdownRules),
  prose.Underline,
  prose.Subscript,
  prose.Superscript,
  prose.Link.configure({ enableTarget: false, defaultProtocol: 'https' }),
  prose.Dropcursor,
  prose.Gapcursor,
  prose.History,
  prose.Menu,
];

/** After Back, the browser restores the hidden textarea, which the editor has already read. */
function showRestoredContent(editor, textarea) {
  if (textarea.value !== textarea.defaultValue && textarea.value !== editor.getHTML()) {
    editor.commands.setContent(textarea.value);
  }
}

function createEditor(textarea) {
  const { uploadUrl, imageUrlPrefix } = textarea.dataset;
  const statusElement = prose.crel('p', { role: 'alert', className: 'rich-text-status' });
  textarea.after(statusElement);
  const editor = prose.createTextareaEditor(textarea, [
    ...EXTENSIONS,
    UploadedFigure.configure({ form: textarea.form, statusElement, uploadUrl, imageUrlPrefix }),
  ]);
  window.addEventListener('pageshow', () => showRestoredContent(editor, textarea));
}

prose.initializeEditors(createEditor, '[data-django-prose-editor-richtext]');
