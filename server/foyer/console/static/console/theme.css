/* Gives Unfold the app's typeface and the tokens of public/palette.css. */
@font-face { font-family: Manrope; font-weight: 200 800; font-display: swap; src: url('../fonts/Manrope[wght].ttf'); }

/* `html` outranks the `:root` rule that Unfold writes into the page. */
html:root {
  color-scheme: light;
  --brand: var(--color-brand-fill);
  --on-brand: var(--color-brand-text);
  --font-sans: Manrope, system-ui, sans-serif;
  --border-radius: 12px;
  --color-base-50: var(--background);
  --color-base-100: oklch(from var(--brand) 0.95 min(c, 0.008) h);
  --color-base-200: oklch(from var(--brand) 0.91 min(c, 0.008) h);
  --color-base-300: oklch(from var(--brand) 0.86 min(c, 0.012) h);
  --color-base-400: oklch(from var(--brand) 0.7 min(c, 0.02) h);
  --color-base-500: oklch(from var(--brand) 0.53 min(c, 0.02) h);
  --color-base-600: oklch(from var(--brand) 0.45 min(c, 0.02) h);
  --color-base-700: oklch(from var(--brand) 0.37 min(c, 0.02) h);
  --color-base-800: oklch(from var(--brand) 0.3 min(c, 0.02) h);
  --color-base-900: oklch(from var(--brand) 0.24 min(c, 0.016) h);
  --color-base-950: oklch(from var(--brand) 0.18 min(c, 0.012) h);
  --color-primary-50: var(--primary-soft);
  --color-primary-100: var(--primary-soft);
  --color-primary-200: var(--primary-soft);
  --color-primary-300: var(--primary-text);
  --color-primary-400: var(--primary-text);
  --color-primary-500: var(--primary-text);
  /* Unfold draws white ticks on this shade, in both colour schemes. */
  --color-primary-600: oklch(from var(--brand) min(l, 0.53) c h);
  --color-primary-700: var(--primary-text);
  --color-font-subtle-light: var(--text-muted);
  --color-font-subtle-dark: var(--text-muted);
  --color-font-default-light: var(--text-muted);
  --color-font-default-dark: var(--text-muted);
  --color-font-important-light: var(--text);
  --color-font-important-dark: var(--text);
}

@supports not (color: oklch(from red min(l, 0.5) c h)) {
  html:root { --color-base-100: #eef0f0; --color-base-200: #e0e3e3; --color-base-300: #d0d3d3; --color-base-400: #9ca1a0; --color-base-500: #686d6c; --color-base-600: #525756; --color-base-700: #3d4140; --color-base-800: #2c2f2e; --color-base-900: #1e2020; --color-base-950: #111212; --color-primary-600: var(--brand); }
}

html:root.dark { color-scheme: dark; }

body { font-weight: 500; }

body, #main { background: var(--background); }

#nav-sidebar, #nav-sidebar-inner, .form-rows { background: var(--surface); }

#nav-sidebar-apps li > a { height: 44px; }

@media (width >= 80rem) {
  #nav-sidebar-apps li > a { height: 32px; }
}

@media (pointer: coarse) {
  #nav-sidebar-apps li > a { height: 44px; }
}

#nav-sidebar-apps li > a.active { background: var(--primary-soft); color: var(--primary-text); }

:is(a, button).bg-primary-600 { background: var(--primary); color: var(--on-primary); font-weight: 700; }

:is(a, button).bg-primary-600 > span { color: inherit; }
