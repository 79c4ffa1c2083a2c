.rich-text-editor trix-editor {
  min-height: 18rem;
  padding: 1rem;
}

.rich-text-editor trix-toolbar > div {
  flex-wrap: wrap;
  gap: 0.5rem;
}

.rich-text-editor trix-editor img {
  max-height: 20rem;
  width: auto;
  border-radius: 0.5rem;
}

.rich-text-editor trix-editor .attachment {
  width: 100%;
  margin: 0.5rem 0;
}

.rich-text-editor trix-editor table {
  width: 100%;
  margin: 0;
  cursor: pointer;
}

.rich-text-editor trix-editor :is(th, td) {
  padding: 0.375rem 0.75rem;
  border: 1px solid var(--color-base-300);
  text-align: start;
}

.rich-text-editor dialog {
  width: 36rem;
  margin: auto;
}
