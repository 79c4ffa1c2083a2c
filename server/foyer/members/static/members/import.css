.import-preview.console-column {
  gap: 20px;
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

.import-preview section > p:not([class]) {
  color: var(--text-muted);
  padding-inline: 4px;
}

.import-counts {
  display: grid;
  gap: 8px;
  grid-template-columns: repeat(3, 1fr);
}

.import-counts li {
  background: var(--surface);
  border-radius: 24px;
  display: grid;
  font-size: 13px;
  padding: 14px 6px;
  text-align: center;
}

.import-rows > li {
  align-items: center;
  display: grid;
  gap: 6px 24px;
  grid-template-columns: repeat(auto-fit, minmax(min(300px, 100%), 1fr));
  padding-block: 13px;
}

.import-rows p,
.import-field {
  color: var(--text-muted);
  font-size: 13px;
  line-height: 18px;
}

.import-samples {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.import-field {
  align-items: center;
  display: flex;
  gap: 12px;
  white-space: nowrap;
}

.import-preview :is(select, input[type='text']) {
  appearance: none;
  background: var(--surface);
  border: 1px solid var(--outline);
  border-radius: 16px;
  color: var(--text);
  font-size: 16px;
  height: 44px;
  min-width: 0;
  padding: 0 12px;
  text-overflow: ellipsis;
  width: 100%;
}

/* The arrow, which browsers draw without padding. */
.import-preview .import-rows select {
  background-image: conic-gradient(from -45deg at 50% 100%, currentcolor 90deg, transparent 0);
  background-position: right 14px center;
  background-repeat: no-repeat;
  background-size: 12px 6px;
  padding-right: 32px;
}

.import-preview .import-ignored select {
  background-color: var(--surface-muted);
  border-color: transparent;
  color: var(--text-muted);
}

.import-preview .import-fields select:invalid {
  background-color: var(--warning-soft);
  border-color: var(--warning);
  color: var(--warning);
}

.import-preview .import-choice {
  gap: 4px;
  min-height: 0;
  padding-block: 6px;
}

.import-choice .console-tick {
  margin-left: -8px;
}

.import-tag {
  background: var(--primary-soft);
  border-radius: 12px;
  color: var(--primary-text);
  display: inline-block;
  font-size: 13px;
  font-weight: 700;
  margin-block: 2px;
  padding: 1px 10px;
}

.import-message,
.import-releases {
  padding-block: 13px;
}

.import-message > strong {
  margin-right: 4px;
}

.import-releases > ul {
  border: 0;
}

.import-footer {
  align-items: center;
  background: var(--background);
  border-top: 1px solid var(--surface-muted);
  bottom: 0;
  column-gap: 24px;
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  padding-block: 8px 12px;
  position: sticky;
}

.import-footer > * {
  flex: 1 1 280px;
}
