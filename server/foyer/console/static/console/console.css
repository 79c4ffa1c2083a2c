/* Unfold ships only the utility classes that it uses, so the console's own pages are styled here. */
.console-page {
  display: flex;
  flex-direction: column;
  gap: 16px;
  max-width: 960px;
  overflow-wrap: break-word;
}

.console-title {
  color: var(--text);
  font-size: 20px;
  font-weight: 600;
}

.console-link {
  color: var(--primary-text);
  font-weight: 500;
}

.console-buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.console-menu-item {
  align-items: center;
  cursor: pointer;
  display: flex;
  gap: 12px;
  min-height: 44px;
  padding: 10px 16px;
  text-align: left;
  width: 100%;
}

.console-menu-item:hover {
  background: var(--surface-muted);
}

.console-brand {
  align-items: center;
  border-bottom: 1px solid var(--surface-muted);
  display: flex;
  flex: none;
  height: 65px;
  margin-bottom: 12px;
  padding: 0 12px 0 24px;
  position: relative;
}

.console-brand > a {
  align-items: center;
  color: var(--text);
  display: flex;
  flex: 1;
  font-weight: 600;
  gap: 12px;
  min-width: 0;
}

.console-brand > a > span {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.console-brand img {
  border-radius: 8px;
  height: 36px;
  object-fit: contain;
  width: 36px;
}

.console-brand > button {
  cursor: pointer;
  padding: 12px 6px;
}

.console-brand > form {
  background: var(--surface);
  border: 1px solid var(--surface-muted);
  border-radius: 8px;
  box-shadow: 0 8px 24px rgb(0 0 0 / 12%);
  inset: 70px 12px auto;
  padding: 4px 0;
  position: absolute;
  z-index: 50;
}

.console-card {
  background: var(--surface);
  border-radius: 24px;
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 20px;
}

.console-confirmation {
  color: var(--text);
  font-size: 15px;
  gap: 10px;
  max-width: 720px;
}

.console-confirmation p.console-row {
  min-height: 0;
}

.console-typed-text {
  background: var(--surface-muted);
}

.console-conflict {
  border: 1px solid var(--danger);
  margin-bottom: 24px;
}

.console-card.console-conflict h3 {
  color: var(--danger);
}

.console-list {
  list-style: disc;
  overflow-wrap: anywhere;
  padding-left: 20px;
}

.console-table {
  overflow-x: auto;
}

.console-table table {
  width: 100%;
}

.console-table caption,
.console-table th,
.console-card h3 {
  color: var(--text);
  font-weight: 600;
  text-align: left;
}

.console-table :is(caption, th, td) {
  border-bottom: 1px solid var(--surface-muted);
  padding: 10px 16px 10px 0;
}

.console-row-button {
  cursor: pointer;
  padding: 4px 0;
}

.console-group-members {
  display: grid;
  gap: 8px;
  grid-template-columns: minmax(0, 1fr);
  margin-top: 16px;
  overflow-wrap: anywhere;
}
