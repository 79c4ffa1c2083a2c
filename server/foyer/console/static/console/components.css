/* The parts of LOOK.md, for the console's own pages. */

/* Header */
.console-header { display: grid; grid-template-columns: minmax(0, 1fr); gap: 8px; padding-block: 12px 10px; color: var(--text); }

.console-bar { display: flex; align-items: center; gap: 12px; }

.console-bar > h1, .console-grow { flex: 1; min-width: 0; }

.console-breadcrumbs { display: grid; grid-template-columns: minmax(0, 1fr); align-content: center; min-height: 44px; }

.console-breadcrumbs > a { position: relative; justify-self: start; margin-block: -14px; padding-block: 14px; }

@media (width >= 80rem) {
  .console-header { padding-top: 20px; }

  /* The sidebar shows the same. */
  .console-phone-bar { display: none; }
}

/* Layout */
.console-backdrop { position: fixed; inset: 0; background: rgb(0 0 0 / 40%); }

.console-column { display: grid; grid-template-columns: minmax(0, 1fr); align-content: start; gap: 10px; width: 100%; max-width: 720px; margin-inline: auto; color: var(--text); font-size: 15px; line-height: 21px; overflow-wrap: anywhere; }

:is(.console-column, .console-header) :focus-visible { outline: 2px solid var(--primary-text); outline-offset: 2px; }

.console-signed-out { gap: 16px; max-width: 472px; padding: 12vh 16px 24px; }

.console-signed-out .console-headline { padding: 0; }

/* Type */
.console-headline { padding-inline: 4px; font-size: 27px; font-weight: 700; line-height: 32px; letter-spacing: -0.9px; }

.console-eyebrow { padding-inline: 4px; color: var(--primary-text); font-size: 12px; font-weight: 700; line-height: 16px; letter-spacing: 1.2px; text-transform: uppercase; }

.console-section { display: flex; align-items: baseline; justify-content: space-between; margin: 8px 4px 2px 0; }

.console-row-title { display: block; color: var(--text); font-size: 16px; font-weight: 600; line-height: 21px; letter-spacing: -0.3px; }

.console-caption { display: block; color: var(--text-muted); font-size: 13px; line-height: 18px; }

.console-alert { display: flex; align-items: center; gap: 4px; color: var(--warning); font-size: 13px; font-weight: 700; line-height: 18px; }

.console-alert > span { font-size: 15px; }

/* Cards */
.console-rows { padding-inline: 16px; border-radius: 24px; background: var(--surface); }

.console-rows > * + * { border-top: 1px solid var(--surface-muted); }

.console-row { display: flex; align-items: center; gap: 12px; min-height: 64px; padding-block: 13px; }

.console-rows a:hover .console-row-title { color: var(--primary-text); }

.console-rows a:active { opacity: 0.7; }

.console-chevron { color: var(--text-muted); font-size: 24px; }

.console-disc, .console-avatar { display: grid; flex: none; place-items: center; width: 44px; height: 44px; border-radius: 50%; }

.console-disc > span { font-size: 22px; }

.console-avatar { background: light-dark(oklch(0.9 0.06 var(--hue)), oklch(0.38 0.06 var(--hue))); color: light-dark(oklch(0.38 0.09 var(--hue)), oklch(0.9 0.09 var(--hue))); font-size: 14px; font-weight: 700; }

.console-row .console-avatar { width: 40px; height: 40px; }

.console-progress { display: block; width: 100%; height: 6px; border: 0; border-radius: 3px; overflow: hidden; background: var(--surface-muted); appearance: none; }

.console-progress::-webkit-progress-bar { background: none; }

.console-progress::-webkit-progress-value { background: var(--primary); }

.console-progress::-moz-progress-bar { background: var(--primary); }

/* Messages */
.console-message, .errornote { padding: 12px 16px; border-radius: 16px; background: var(--success-soft); color: var(--success); font-size: 15px; font-weight: 600; line-height: 21px; overflow-wrap: anywhere; }

.console-message.warning { background: var(--warning-soft); color: var(--warning); }

.console-message.error, .errornote { background: var(--danger-soft); color: var(--danger); }

.console-message a { text-decoration: underline; }

.console-messages { display: grid; gap: 8px; margin-bottom: 12px; }

.console-offline { position: fixed; inset: 12px 16px auto; z-index: 70; max-width: 560px; margin-inline: auto; box-shadow: 0 8px 24px rgb(0 0 0 / 16%); }

/* Controls */
.console-button, .console-chip { display: inline-flex; flex: none; align-items: center; justify-content: center; gap: 6px; min-height: 44px; padding: 0 18px; border-radius: 26px; background: var(--surface-muted); color: var(--text); font-size: 15px; font-weight: 700; white-space: nowrap; cursor: pointer; }

:is(.console-button, .console-chip):hover { filter: brightness(0.96); }

:is(.console-button, .console-chip):active { opacity: 0.7; }

.console-button > span { font-size: 20px; }

.console-button.large { min-height: 52px; }

.console-button.round { width: 44px; padding: 0; }

.console-chips { display: flex; flex-wrap: wrap; gap: 8px; }

.console-chip { padding: 0 15px; font-size: 13px; }

.console-chip[aria-current] { background: var(--text); color: var(--background); }

/* A label around a checkbox or radio input and a check icon. */
.console-tick { position: relative; display: grid; flex: none; place-items: center; width: 44px; height: 44px; }

.console-tick > input { position: absolute; inset: 0; width: 100%; height: 100%; opacity: 0; cursor: pointer; }

.console-tick > span { display: grid; place-items: center; width: 28px; height: 28px; border: 2px solid var(--text-muted); border-radius: 50%; color: transparent; transition: background 120ms; }

.console-tick > :checked + span { border-color: var(--primary); background: var(--primary); color: var(--on-primary); }

.console-tick > :focus-visible + span { outline: 2px solid var(--primary-text); outline-offset: 2px; }

.console-field { display: grid; grid-template-columns: minmax(0, 1fr); gap: 8px; }

.console-field > label { margin: 8px 4px 0; font-size: 13px; font-weight: 700; }

.console-field > :is(p, ul) { margin-inline: 4px; }

.console-field .errorlist { color: var(--danger); font-size: 13px; font-weight: 700; }

/* iOS zooms into an input whose text is smaller than 16 pixels. */
.console-field > :is(input, select, textarea) { width: 100%; min-width: 0; min-height: 52px; padding: 14px 16px; border: 1px solid var(--outline); border-radius: 16px; background: var(--surface); font-size: 16px; }

.console-field > select { padding-right: 44px; background: var(--surface) url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 20 20' fill='none' stroke='gray' stroke-width='2'%3E%3Cpath d='M5 8l5 5 5-5'/%3E%3C/svg%3E") no-repeat right 16px center / 20px; appearance: none; }

/* A <details> element whose last child is the menu. */
.console-dropdown { position: relative; flex: none; }

.console-dropdown > summary { list-style: none; cursor: pointer; }

summary::-webkit-details-marker { display: none; }

.console-dropdown > :last-child { position: absolute; top: 52px; right: 0; z-index: 50; width: 230px; padding-block: 6px; overflow: hidden; border: 1px solid var(--surface-muted); border-radius: 20px; background: var(--surface); box-shadow: 0 8px 24px rgb(0 0 0 / 12%); }

/* Tones */
:is(.console-button, .console-disc, .console-rows) {
  &.surface { background: var(--surface); }

  &.primary { background: var(--primary); color: var(--on-primary); }

  &.soft { background: var(--primary-soft); color: var(--primary-text); }

  &.warning { background: var(--warning-soft); color: var(--warning); }

  &.danger { background: var(--danger-soft); color: var(--danger); }
}
