/* Gives the editor the console's colours, and restores the text styles that Tailwind resets. */
:root {
  --prose-editor-background: white;
  --prose-editor-foreground: var(--color-base-800);
  --prose-editor-border-color: var(--color-base-200);
  --prose-editor-active-color: var(--color-primary-200);
  --prose-editor-disabled-color: transparent;
  --rich-text-muted-background: var(--color-base-100);
  --rich-text-link-color: var(--color-primary-600);
}

:root.dark {
  --prose-editor-background: var(--color-base-900);
  --prose-editor-foreground: var(--color-base-200);
  --prose-editor-border-color: var(--color-base-700);
  --prose-editor-active-color: var(--primary-soft);
  --rich-text-muted-background: var(--color-base-800);
  --rich-text-link-color: var(--color-primary-400);
}

.prose-editor {
  min-width: 0;
  border: 1px solid var(--outline);
  border-radius: 16px;
  overflow: clip;
}

.prose-editor:focus-within {
  outline: 2px solid var(--color-primary-600);
  outline-offset: -1px;
}

.prose-editor .tiptap {
  min-height: 16rem;
  padding: 0.25rem 1rem;
  border: 0;
  outline: 0;
  font-size: 1rem;
  line-height: 1.55;
}

.rich-text-status:not(:empty) {
  margin-top: 0.5rem;
  font-weight: 600;
}

.ProseMirror :is(h1, h2, h3, h4, h5, h6) {
  margin: 1.25rem 0 0.5rem;
  font-weight: 700;
  unicode-bidi: plaintext;
}

.ProseMirror :is(h1, h2) {
  font-size: 1.2rem;
}

.prose-menubar__group {
  flex-wrap: wrap;
}

/* Many fonts lack the default arrow, U+23F7. */
.prose-menubar__selected::after {
  content: 'arrow_drop_down';
  right: 2px;
  font: 16px/1 'Material Icons';
}

.prose-menubar__picker .ProseMirror {
  font-family: var(--font-sans);
}

.tiptap :is(p, ul, ol, blockquote, pre, hr, table) {
  margin: 0.625rem 0;
}

.tiptap p {
  unicode-bidi: plaintext;
}

.tiptap :is(li, th, td) > p {
  margin: 0.125rem 0;
}

.tiptap :is(ul, ol) {
  padding-inline-start: 1.75rem;
}

.tiptap ul {
  list-style: revert;
}

.tiptap a {
  color: var(--rich-text-link-color);
  text-decoration: underline;
}

.tiptap :is(blockquote, pre) {
  padding: 0.5rem 1rem;
  border-radius: 0.5rem;
  background: var(--rich-text-muted-background);
}

.tiptap hr {
  border-color: var(--color-base-400);
}

.tiptap table {
  width: 100%;
}

.tiptap :is(th, td) {
  padding: 0.25rem 0.625rem;
  border: 1px solid var(--outline);
  text-align: start;
  vertical-align: top;
}

.tiptap th {
  background: var(--rich-text-muted-background);
}

.tiptap .selectedCell {
  background: var(--prose-editor-active-color);
}

.prose-editor .tiptap .figure {
  width: fit-content;
  max-width: min(100%, 28rem);
}

.tiptap .ProseMirror-selectednode {
  outline: 2px solid var(--color-primary-500);
}

.prose-editor-dialog {
  margin: auto;
  border-radius: 24px;
}

.prose-editor-dialog::backdrop {
  background: rgb(0 0 0 / 50%);
}

.prose-editor-dialog button {
  box-sizing: border-box;
  align-items: center;
  min-height: 44px;
  border-radius: 22px;
  font-weight: 700;
}

/* 44-point targets. The groups lose their gaps, so that the sticky bar needs few rows. */
@media (width < 48rem), (pointer: coarse) {
  .prose-editor .prose-menubar {
    gap: 0;
    padding: 0;
  }

  .prose-menubar__group {
    display: contents;
  }

  .prose-editor .prose-menubar :is(.prose-menubar__button, .prose-menubar__selected) {
    min-width: 44px;
    height: 44px;
    border: 0;
  }

  .prose-menubar__selected:not(:focus-visible) {
    outline: 0;
  }

  .prose-menubar__selected::after {
    top: 14px;
    right: 8px;
  }

  .prose-menubar__picker .ProseMirror > * {
    min-height: 44px;
  }
}
