/* Lists: a table on a wide screen, and rows of a title and a caption on a narrow one. */
.console-list-page, #changelist-form { display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px; color: var(--text); }

.console-list-page :focus-visible { outline: 2px solid var(--primary-text); outline-offset: 2px; }

.console-list-page [type='checkbox'] { width: 20px; height: 20px; accent-color: var(--primary); cursor: pointer; }

#changelist-form > .console-button { justify-self: start; }

/* Toolbar */
.console-toolbar { position: relative; display: flex; flex-wrap: wrap; gap: 12px 8px; }

.console-toolbar > .console-chips:not(:has(*)) { display: none; }

.console-search { display: flex; flex: 1; align-items: center; gap: 8px; min-width: 0; height: 44px; padding-inline: 14px; border-radius: 22px; background: var(--surface); }

.console-search:focus-within { outline: 2px solid var(--primary-text); }

.console-search > input[type='search'] { width: 100%; height: 100%; outline: 0; font-size: 16px; }

.console-search > input::placeholder { color: var(--text-muted); }

.console-filter > summary { max-width: 260px; gap: 2px; padding-right: 10px; }

.console-filter.console-dropdown > :last-child { right: auto; left: 0; max-height: 60vh; overflow-y: auto; }

.console-menu-item[aria-current] { color: var(--primary-text); font-weight: 700; }

/* Results */
.console-results { padding-inline: 16px; overflow-x: auto; border-radius: 24px; background: var(--surface); }

.console-results table { width: 100%; text-align: left; }

.console-results tbody tr { position: relative; color: var(--text-muted); }

.console-results tbody tr + tr { border-top: 1px solid var(--surface-muted); }

.console-results tbody tr > :nth-child(1 of :not(.action-checkbox)) { color: var(--text); font-size: 16px; font-weight: 600; line-height: 21px; letter-spacing: -0.3px; }

/* The title's link covers its row. */
.console-results tbody th > a::after { position: absolute; inset: 0; content: ''; }

.console-results tbody th > a:hover { color: var(--primary-text); }

.console-results tr:has(th > a:active) { opacity: 0.7; }

.console-results td :is(a, button, input, label) { position: relative; z-index: 1; }

.console-results .action-checkbox label { display: grid; place-items: center; width: 44px; height: 44px; margin-left: -12px; cursor: pointer; }

.console-results [type='number'] { width: 88px; min-height: 44px; border-color: var(--outline); color: var(--text); font-size: 16px; }

.console-results .errorlist { color: var(--danger); }

.console-status.warning { color: var(--warning); font-weight: 700; }

.console-status.danger { color: var(--danger); font-weight: 700; }

.console-pagination { display: flex; align-items: center; gap: 8px; padding-left: 4px; }

.console-empty { display: grid; justify-items: center; gap: 10px; padding: 40px 24px; border-radius: 24px; background: var(--surface); color: var(--text-muted); font-size: 15px; text-align: center; }

.console-empty > p { max-width: 440px; margin-bottom: 4px; }

/* Actions */
.console-action-bar { position: sticky; bottom: 12px; z-index: 10; display: none; flex-wrap: wrap; align-items: center; gap: 0 16px; padding: 8px 16px; border-radius: 28px; background: var(--primary-soft); color: var(--primary-text); font-weight: 700; box-shadow: 0 8px 24px rgb(0 0 0 / 16%); }

form:has([name='_selected_action']:checked) > .console-action-bar { display: flex; }

.console-action-bar > :is(div, label) { display: flex; align-items: center; gap: 8px; min-height: 44px; }

.console-action-bar select { flex: 1; width: 0; height: 44px; padding-inline: 14px; border-right: 12px solid transparent; border-radius: 22px; background: var(--surface); color: var(--text); font-size: 16px; font-weight: 500; }

.console-action-bar :disabled { opacity: 0.5; }

@media (width >= 48rem) {
  .console-search { flex: 0 1 260px; }

  .console-toolbar > .console-chips { flex: 1; }

  .console-export { order: 1; margin-left: auto; }

  .console-results :is(th, td) { height: 56px; padding: 6px 16px 6px 0; }

  .console-results .action-checkbox { width: 32px; padding: 0; }

  .console-results :is(.nowrap, .field-occurs_at, .console-link, .console-status) { white-space: nowrap; }

  .console-results thead th { height: 48px; border-bottom: 1px solid var(--surface-muted); color: var(--text-muted); font-size: 13px; font-weight: 700; }

  .console-results [aria-sort='ascending']::after { content: ' ↑'; }

  .console-results [aria-sort='descending']::after { content: ' ↓'; }

  .console-action-bar > div { width: 400px; }
}

@media (width < 48rem) {
  .console-search ~ .console-chips { width: 100%; gap: 6px; }

  /* The export menu opens leftwards, so its button stays at the right edge. */
  .console-toolbar:not(:has(.console-search)) > .console-export { order: 1; margin-left: auto; }

  /* The menu opens below the toolbar, where it cannot leave the screen. */
  .console-filter { position: static; }

  .console-filter.console-dropdown > :last-child { top: calc(100% + 8px); width: 100%; }

  .console-results :is(table, tbody) { display: block; }

  .console-results thead { display: none; }

  .console-results tbody tr { display: block; align-content: center; min-height: 64px; overflow: hidden; font-size: 13px; line-height: 18px; text-overflow: ellipsis; white-space: nowrap; }

  .console-results td { display: inline; padding: 0; }

  .console-results tbody tr > :nth-child(1 of :not(.action-checkbox)) { display: block; padding: 0; overflow: hidden; text-overflow: ellipsis; }

  .console-results tr > :nth-child(n + 3 of :not(.action-checkbox, :empty, :has(button, input)))::before { content: ' · '; }

  /* A caption's links are too small for a thumb, so a tap on them opens the row. */
  .console-results td a { position: static; color: inherit; }

  .console-results td:has(> .console-wide-only) { display: none; }

  .console-results tbody tr:has(.action-checkbox) { padding-left: 34px; }

  .console-results td:has(button, input) { position: absolute; top: 10px; right: 0; }

  .console-results td.action-checkbox { right: auto; left: 0; }

  .console-results tbody tr:has(button) { padding-right: 64px; }

  .console-results tbody tr:has([type='number']) { padding-right: 96px; }

  .console-results td:has(button) { font-size: 0; }

  .console-results td button { min-width: 44px; height: 44px; font-size: 13px; font-weight: 700; }

  .console-action-bar > div { width: 100%; margin-bottom: 8px; }
}
