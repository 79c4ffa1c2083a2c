/* Gives Unfold's forms the app's cards, fields and section labels. */
.change-form :is(.console-bar, #content-main), .console-submit-row .console-buttons { max-width: 960px; }

/* Sections */
.change-form fieldset { min-width: 0; }

.change-form fieldset.module > h2 { margin: 0 0 8px; padding: 0 4px; min-height: 0; border: 0; background: none; color: var(--primary-text); font-size: 12px; font-weight: 700; line-height: 16px; letter-spacing: 1.2px; text-transform: uppercase; }

.change-form fieldset.module > .leading-relaxed { margin: 0 4px 8px; }

.change-form .form-rows { padding: 6px 4px; border: 0; border-radius: 24px; box-shadow: none; }

.change-form .tabular > fieldset > div { padding: 4px; border: 0; border-radius: 24px; background: var(--surface); box-shadow: none; }

.change-form .tabular > fieldset > div > *, .change-form .tabular table { border: 0; box-shadow: none; }

.change-form .tabular th, .change-form .tabular td::before { text-transform: none; }

/* A table with no rows yet. */
.change-form .tabular table:not(:has(input:not([name*='__prefix__']))) {
  & > thead { display: none; }

  & * { border: 0; }
}

.change-form .add-row > :last-child { text-transform: lowercase; }

.change-form .add-row > :last-child::first-letter { text-transform: uppercase; }

/* Below this width, Unfold stacks the cells of an inline row. */
@media (width < 64rem) {
  .change-form .tabular td.field-tabular { display: grid; grid-template-columns: minmax(0, 1fr); gap: 6px; padding-block: 10px 0; border: 0; }

  .change-form .tabular td.field-tabular::before { width: auto; }

  .change-form .tabular td.field-tabular:has(> div > div > [type='hidden']:only-child) { display: none; }
}

/* Fields. iOS zooms into an input whose text is smaller than 16 pixels. */
body :where(.change-form *, .login *):where([type='text'], [type='email'], [type='number'], [type='date'], [type='time'], [type='color'], select, textarea):where(:not(.prose-editor *)) { min-width: 0; min-height: 48px; padding: 11px 14px; border: 1px solid var(--outline); border-radius: 16px; background: var(--surface); color: var(--text); font-size: 16px; box-shadow: none; }

.change-form select { padding-right: 36px; }

:is(.change-form, .login) :is(input, select, textarea):focus-visible:not(.select2-search__field) { outline: 2px solid var(--primary-text); outline-offset: -1px; }

.change-form :is(.max-w-2xl, .max-w-4xl) { max-width: none; }

.change-form .form-rows [type='number'] { max-width: 180px; }

.change-form .errorlist { color: var(--danger); font-size: 13px; font-weight: 700; }

.change-form .readonly { color: var(--text); font-size: 15px; }

#content .select2-container { width: 100% !important; min-width: 0; max-width: none; }

#content .select2-selection { align-content: center; height: auto; min-height: 48px; border-radius: 16px; background: var(--surface); box-shadow: none; }

#content .select2-selection :is(.select2-selection__rendered, input) { color: var(--text); font-size: 16px; }

/* Covers Unfold's paler border, whose colour cannot be overridden. */
#content .select2-container:not(:focus-within) { border-radius: 16px; outline: 1px solid var(--outline); outline-offset: -1px; }

#content .select2-selection__placeholder, #content .select2-search__field::placeholder { color: var(--text-muted); }

#content .select2-selection__arrow { top: 8px; }

.related-widget-wrapper > .console-button { min-height: 48px; margin-left: 8px; }

/* Checkboxes, radio buttons and switches */
.change-form label:has(> [type='checkbox'], > [type='radio']) { min-height: 44px; gap: 10px; color: var(--text); font-size: 15px; }

.change-form div:has(> div > label > [type='checkbox'], > div > label > [type='radio']):not(.weekday-hours) { row-gap: 0; }

.change-form label > :is([type='checkbox'], [type='radio']) { flex: none; scale: 1.25; margin-inline: 2px; }

.change-form label > :is([type='checkbox'], [type='radio']):not(:checked) { border-color: var(--outline); }

.change-form [type='checkbox']:checked { background-color: var(--color-primary-600); }

.change-form :is(#id_audience_group_ids, #id_group_ids, #id_groups, #id_enabled_modules) { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(200px, 45%), 1fr)); overflow-wrap: anywhere; }

/* The organisation has no groups yet. */
.form-row:has(#id_audience_group_ids, #id_group_ids, #id_groups):not(:has(input, .errorlist)) { display: none; }

/* Colours */
.change-form [type='color'] { width: 96px; padding: 4px; cursor: pointer; }

::-webkit-color-swatch-wrapper { padding: 0; }

::-webkit-color-swatch { border: 0; border-radius: 12px; }

::-moz-color-swatch { border: 0; border-radius: 12px; }

/* Dates and times */
.console-date-time, .console-time { display: flex; flex-wrap: wrap; align-items: center; gap: 4px 8px; }

.console-date-time > .console-time { display: contents; }

.console-date-time [type='date'] { flex: 1 1 150px; width: 0; max-width: 200px; padding-inline: 12px 8px; }

/* The intrinsic width depends on whether the browser shows a 12-hour clock. */
.console-date-time [type='time'] { flex: 1 0 auto; width: auto; min-width: 120px; max-width: 180px; padding-inline: 12px 8px; }

/* Files */
.console-file { display: grid; grid-template-columns: minmax(0, 1fr); }

.console-file > img { width: 240px; border-radius: 16px; }

.console-file > label { display: flex; align-items: center; }

[type='file'] { max-width: 100%; cursor: pointer; }

::file-selector-button { height: 44px; margin-right: 12px; padding-inline: 18px; border-radius: 22px; background: var(--primary-soft); color: var(--primary-text); font-size: 15px; font-weight: 700; cursor: pointer; }

/* Buttons. The padding keeps a focused field clear of their bar. */
html:has(.console-submit-row) { scroll-padding-bottom: 96px; }

.console-submit-row { position: sticky; bottom: 0; z-index: 40; padding: 10px 16px; background: var(--background); }

.console-submit-row [name='_save'] { min-width: 140px; }

.console-submit-row .danger { margin-left: auto; }

@media (width < 48rem) {
  .console-submit-row [name='_save'] { flex: 1; min-width: 0; }

  .console-submit-row [name='_continue'] { display: none; }
}
