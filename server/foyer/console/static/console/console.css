/* Unfold ships only the utility classes that it uses, so the console's own pages are styled here. */
:root {
  --console-border: var(--color-base-200);
  --console-surface: white;
  --console-hover: var(--color-base-100);
  --console-heading: var(--color-base-900);
  --console-accent: var(--color-primary-600);
  --console-danger: #b3261e;
}

:root.dark {
  --console-border: var(--color-base-800);
  --console-surface: var(--color-base-900);
  --console-hover: var(--color-base-700);
  --console-heading: var(--color-base-100);
  --console-accent: var(--color-primary-400);
  --console-danger: #ff9c8f;
}

.console-page {
  display: flex;
  flex-direction: column;
  gap: 16px;
  max-width: 960px;
}

.console-title {
  color: var(--console-heading);
  font-size: 20px;
  font-weight: 600;
}

.console-link {
  color: var(--console-accent);
  font-weight: 500;
}

.console-buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.console-export {
  margin-bottom: 16px;
}

.console-menu-item {
  align-items: center;
  cursor: pointer;
  display: flex;
  gap: 12px;
  padding: 10px 16px;
  text-align: left;
  width: 100%;
}

.console-menu-item:hover {
  background: var(--console-hover);
}

.console-brand {
  align-items: center;
  border-bottom: 1px solid var(--console-border);
  display: flex;
  flex: none;
  height: 65px;
  margin-bottom: 12px;
  padding: 0 12px 0 24px;
  position: relative;
}

.console-brand > a {
  align-items: center;
  color: var(--console-heading);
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
  background: var(--console-surface);
  border: 1px solid var(--console-border);
  border-radius: 8px;
  box-shadow: 0 8px 24px rgb(0 0 0 / 12%);
  inset: 70px 12px auto;
  padding: 4px 0;
  position: absolute;
  z-index: 50;
}

.console-cards {
  display: grid;
  gap: 16px;
  grid-template-columns: repeat(auto-fit, minmax(220px, 1fr));
}

.console-card {
  border: 1px solid var(--console-border);
  border-radius: 8px;
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 20px;
}

.console-conflict {
  border-color: var(--console-danger);
  margin-bottom: 24px;
}

.console-card.console-conflict h3 {
  color: var(--console-danger);
}

.console-list {
  list-style: disc;
  overflow-wrap: anywhere;
  padding-left: 20px;
}

.console-choices {
  gap: 0;
  padding: 4px 0;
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
  color: var(--console-heading);
  font-weight: 600;
  text-align: left;
}

.console-table :is(caption, th, td) {
  border-bottom: 1px solid var(--console-border);
  padding: 10px 16px 10px 0;
}

.console-error {
  color: var(--console-danger);
}

.console-row-button {
  cursor: pointer;
  padding: 4px 0;
}

.console-section-title {
  font-size: 16px;
  margin-top: 16px;
}

section.console-card > .console-link {
  margin-top: auto;
}

.console-shortcut {
  align-items: center;
  color: var(--console-heading);
  flex-direction: row;
  gap: 12px;
  padding: 14px 20px;
}

.console-shortcut:hover {
  background: var(--console-hover);
}

#nav-sidebar-apps li > a {
  height: 32px;
}
