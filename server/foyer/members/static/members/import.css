.import-preview {
  gap: 28px;
  overflow-wrap: anywhere;
}

/* The confirmation waits while the preview is being refreshed. */
.import-preview.htmx-request .import-footer button {
  opacity: 0.5;
  pointer-events: none;
}

.import-preview section,
.import-fields {
  display: flex;
  flex-direction: column;
  gap: 8px;
}

.import-preview :is(h3, strong) {
  color: var(--console-heading);
  font-weight: 600;
}

.import-preview h3 {
  font-size: 16px;
}

.import-counts {
  display: grid;
  gap: 8px;
  grid-template-columns: repeat(3, 1fr);
}

.import-counts li,
.import-rows {
  background: var(--console-surface);
  border: 1px solid var(--console-border);
  border-radius: 16px;
}

.import-counts li {
  display: flex;
  flex-direction: column;
  padding: 12px;
}

.import-rows > li {
  align-items: center;
  display: grid;
  gap: 6px 24px;
  grid-template-columns: repeat(auto-fit, minmax(min(300px, 100%), 1fr));
  padding: 12px 16px;
}

.import-rows > li + li {
  border-top: 1px solid var(--console-border);
}

.import-samples {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.import-field,
.import-choice {
  align-items: center;
  display: flex;
  gap: 12px;
  min-height: 44px;
}

.import-field {
  white-space: nowrap;
}

.import-preview :is(select, input[type='text']) {
  appearance: auto;
  background: var(--console-surface);
  border: 1px solid var(--console-border);
  border-radius: 12px;
  color: var(--console-heading);
  font-weight: 500;
  height: 44px;
  min-width: 0;
  padding: 0 12px;
  text-overflow: ellipsis;
  width: 100%;
}

.import-preview .import-ignored select {
  background: var(--console-hover);
  color: inherit;
}

.import-preview .import-fields select:invalid {
  border-color: var(--console-accent);
}

label.import-choice {
  color: var(--console-heading);
  cursor: pointer;
}

.import-choice input {
  accent-color: var(--console-accent);
  appearance: auto;
  flex: none;
  height: 20px;
  width: 20px;
}

.import-leave-choices {
  margin-left: 32px;
}

.import-tag {
  background: var(--console-hover);
  border-radius: 12px;
  color: var(--console-heading);
  display: inline-block;
  margin: 2px 0;
  padding: 2px 10px;
}

.import-warning {
  border: 1px solid var(--console-danger);
  border-radius: 16px;
  padding: 12px 16px;
}

.import-footer {
  align-items: center;
  background: var(--console-surface);
  border-top: 1px solid var(--console-border);
  bottom: 0;
  column-gap: 24px;
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  padding: 8px 0 12px;
  position: sticky;
}

.import-footer :is(a, button) {
  min-height: 44px;
}
