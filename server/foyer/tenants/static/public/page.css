@font-face { font-family: Manrope; font-weight: 200 800; font-display: swap; src: url('../fonts/Manrope[wght].ttf'); }

* { box-sizing: border-box; margin: 0; }

[hidden] { display: none !important; }

body { max-width: 36rem; margin: 0 auto; padding: 24px 16px; background: var(--background); color: var(--text); font: 500 0.9375rem/1.4 Manrope, system-ui, sans-serif; overflow-wrap: anywhere; }

header { display: flex; align-items: center; gap: 12px; margin-bottom: 12px; }

main { display: grid; gap: 10px; }

footer { display: flex; flex-wrap: wrap; justify-content: center; margin-top: 12px; }

footer a { padding: 13px 12px; color: var(--text-muted); font-size: 0.8125rem; font-weight: 500; }

a { color: var(--primary-text); font-weight: 700; text-underline-offset: 3px; }

:focus-visible { outline: 2px solid var(--primary-text); outline-offset: 2px; }

h1 { font-size: 1.6875rem; line-height: 1.19; letter-spacing: -0.9px; }

h2 { font-size: 1.1875rem; line-height: 1.26; letter-spacing: -0.5px; }

header, dt, .row-title { font-size: 1rem; font-weight: 600; line-height: 1.4; letter-spacing: -0.3px; }

.eyebrow, .section-label { color: var(--primary-text); font-size: 0.75rem; font-weight: 700; letter-spacing: 1.2px; text-transform: uppercase; }

.section-label { margin: 14px 4px 0; }

dd, .caption { color: var(--text-muted); }

.caption { font-size: 0.8125rem; }

.logo { flex: none; width: 44px; height: 44px; border-radius: 13px; object-fit: contain; }

.initial { display: grid; place-items: center; background: var(--primary); color: var(--on-primary); font-size: 19px; }

.card { display: grid; gap: 12px; padding: 16px; border-radius: 24px; background: var(--surface); }

.card.lead { gap: 14px; padding-top: 22px; border-radius: 28px; }

.cover { width: calc(100% + 16px); aspect-ratio: 2; margin: -14px -8px 0; border-radius: 20px; object-fit: cover; }

.heading { display: grid; gap: 6px; }

.rows > * + * { padding-top: 12px; border-top: 1px solid var(--surface-muted); }

.button { display: grid; place-items: center; min-height: 52px; padding: 8px 20px; border: 0; border-radius: 26px; background: var(--surface-muted); color: var(--text); font: inherit; font-weight: 700; text-align: center; text-decoration: none; cursor: pointer; }

.button:hover { filter: brightness(0.96); }

.button:active { opacity: 0.7; }

.button.small { min-height: 44px; }

.button-row { display: flex; flex-wrap: wrap; gap: 8px; }

.button-row > * { flex: 1 1 7rem; padding-inline: 12px; }

.primary { background: var(--primary); color: var(--on-primary); }

.success { background: var(--success-soft); color: var(--success); }

.warning { background: var(--warning-soft); color: var(--warning); }

.danger { background: var(--danger-soft); color: var(--danger); }

.muted { background: var(--background); }

.note { padding: 12px 14px; border-radius: 16px; font-weight: 600; }

.code-panel { padding: 12px 8px; border-radius: 16px; background: var(--primary-soft); text-align: center; }

.code-panel strong { font-size: 1.25rem; letter-spacing: 1px; user-select: all; }

.field { display: grid; gap: 6px; }

.field label, .field-error { padding: 0 4px; font-size: 0.8125rem; font-weight: 700; }

.field-error { color: var(--danger); }

/* iOS zooms into an input whose text is smaller than 16 pixels. */
.field input { width: 100%; min-height: 52px; padding: 0 16px; border: 1px solid var(--outline); border-radius: 16px; outline-offset: -1px; background: var(--surface); color: inherit; font: inherit; font-size: 1rem; }

.field input[aria-invalid] { outline: 2px solid var(--danger); }

.field input[autocomplete='one-time-code'] { font-size: 1.6875rem; font-weight: 700; letter-spacing: 8px; text-align: center; }
