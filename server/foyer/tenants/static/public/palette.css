/* The tokens of LOOK.md. The page sets --brand and --on-brand. */

/* Neutral light values, for browsers without relative colours or light-dark(). */
:root {
  --background: #f4f5f5;
  --surface: #fff;
  --surface-muted: #e8eaea;
  --outline: #858a89;
  --text: #1d2020;
  --text-muted: #5a5e5d;
  --primary: var(--brand);
  --on-primary: var(--on-brand);
  --primary-soft: var(--surface-muted);
  --primary-text: var(--text);
  --success: #1c6b37;
  --success-soft: #e4f3e8;
  --warning: #7a5200;
  --warning-soft: #fff0cc;
  --danger: #b3261e;
  --danger-soft: #fce8e5;
}

@supports (color: light-dark(oklch(from red min(l, 0.5) min(c, 0.1) h), red)) {
  :root {
    color-scheme: light dark;
    --background: light-dark(oklch(from var(--brand) 0.968 min(c, 0.005) h), oklch(from var(--brand) 0.18 min(c, 0.012) h));
    --surface: light-dark(#fff, oklch(from var(--brand) 0.24 min(c, 0.016) h));
    --surface-muted: light-dark(oklch(from var(--brand) 0.935 min(c, 0.008) h), oklch(from var(--brand) 0.3 min(c, 0.02) h));
    --text: light-dark(oklch(from var(--brand) 0.24 min(c, 0.03) h), oklch(from var(--brand) 0.96 min(c, 0.008) h));
    --text-muted: light-dark(oklch(from var(--brand) 0.48 min(c, 0.02) h), oklch(from var(--brand) 0.76 min(c, 0.02) h));
    --primary: light-dark(oklch(from var(--brand) min(l, 0.86) c h), oklch(from var(--brand) max(l, 0.74) c h));
    --on-primary: light-dark(var(--on-brand), #000);
    --primary-soft: light-dark(oklch(from var(--brand) 0.92 min(c, 0.04) h), oklch(from var(--brand) 0.32 min(c, 0.05) h));
    --primary-text: light-dark(oklch(from var(--brand) 0.45 min(c, 0.12) h), oklch(from var(--brand) 0.83 min(c, 0.11) h));
    --success: light-dark(#1c6b37, #8ad6a0);
    --success-soft: light-dark(#e4f3e8, #1b3a25);
    --warning: light-dark(#7a5200, #f2c66b);
    --warning-soft: light-dark(#fff0cc, #3f3212);
    --danger: light-dark(#b3261e, #ff9c8f);
    --danger-soft: light-dark(#fce8e5, #47201b);
  }
}
