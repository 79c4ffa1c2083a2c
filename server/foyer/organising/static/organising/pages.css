/* Every page */
.organising-actions { position: relative; gap: 8px; }

.organising-actions > :first-child { margin-right: auto; }

/* The menu opens at the bar's edge, where it fits the narrowest phone. */
.organising-actions .console-dropdown { position: static; }

.organising-actions .round > span { font-size: 24px; }

@media (width < 360px) {
  .organising-actions { gap: 4px; }

  .organising-actions .console-button:not(.round) { padding-inline: 11px; }
}

.organising-hint { padding-inline: 16px; text-align: center; }

/* Setup */
.organising-step { display: grid; grid-template-columns: auto minmax(0, 1fr) 164px; gap: 12px 16px; padding-block: 20px; }

.organising-step > .console-disc { font-size: 17px; font-weight: 700; }

@media (width < 36rem) {
  .organising-step { grid-template-columns: auto minmax(0, 1fr); }

  .organising-step > a { grid-column: 2; justify-self: start; }
}

/* Today */
.organising-columns { display: grid; gap: 10px 24px; }

.organising-plan { display: flow-root; }

.organising-plan > progress { margin-block: -3px 16px; }

.organising-time { flex: none; min-width: 46px; white-space: nowrap; }

.organising-time > strong { font-weight: 700; }

.organising-jump { display: flex; align-items: center; gap: 2px; margin-block: -13px; padding-block: 13px; color: var(--primary-text); font-size: 13px; font-weight: 700; line-height: 18px; }

@media (width >= 64rem) {
  .organising-jump { display: none; }

  .organising-wide .console-column { max-width: 1040px; }

  .organising-wide .organising-columns { grid-template-columns: 3fr 2fr; }

  .organising-waiting > h2 { margin-top: 0; }
}

/* Audience */
.organising-follow-up { padding-block: 16px; }

.organising-member { display: grid; grid-template-columns: minmax(0, 1fr) auto; }

.organising-member summary { list-style: none; cursor: pointer; }

.organising-member summary:hover .console-row-title { color: var(--primary-text); }

.organising-member form { align-items: center; padding-bottom: 13px; }

.organising-member > .console-tick { align-self: center; }

.organising-member > [open] + .console-tick { align-self: start; margin-top: 11px; }

.organising-tick-error:not(:empty) { grid-column: 1 / -1; padding-bottom: 12px; color: var(--danger); font-size: 13px; font-weight: 700; }

/* Forms */
.console-column .console-field > :focus-visible { outline-offset: -1px; }

label.console-row { cursor: pointer; }

.organising-cancellation:has([value='following']:checked) [data-scope='single'],
.organising-cancellation:not(:has([value='following']:checked)) [data-scope='following'] { display: none; }

.organising-period { display: grid; grid-template-columns: repeat(auto-fit, minmax(170px, 1fr)); align-items: start; gap: 10px; margin-bottom: 8px; }
