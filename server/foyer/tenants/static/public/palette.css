/* The tokens of LOOK.md. The page sets --brand and --on-brand. */

/* Neutral values, for browsers without relative colours. */
:root {
  color-scheme: light dark;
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

@media (prefers-color-scheme: dark) {
  :root {
    --background: #111212;
    --surface: #1e2020;
    --surface-muted: #2c2f2e;
    --text: #f0f2f2;
    --text-muted: #aeb2b1;
    --success: #8ad6a0;
    --success-soft: #1b3a25;
    --warning: #f2c66b;
    --warning-soft: #3f3212;
    --danger: #ff9c8f;
    --danger-soft: #47201b;
  }
}

@supports (color: oklch(from red min(l, 0.5) min(c, 0.1) h)) {
  :root {
    --background: oklch(from var(--brand) 0.968 min(c, 0.005) h);
    --surface-muted: oklch(from var(--brand) 0.935 min(c, 0.008) h);
    --text: oklch(from var(--brand) 0.24 min(c, 0.03) h);
    --text-muted: oklch(from var(--brand) 0.48 min(c, 0.02) h);
    --primary: oklch(from var(--brand) min(l, 0.86) c h);
    --primary-soft: oklch(from var(--brand) 0.92 min(c, 0.04) h);
    --primary-text: oklch(from var(--brand) 0.45 min(c, 0.12) h);
  }

  @media (prefers-color-scheme: dark) {
    :root {
      --background: oklch(from var(--brand) 0.18 min(c, 0.012) h);
      --surface: oklch(from var(--brand) 0.24 min(c, 0.016) h);
      --surface-muted: oklch(from var(--brand) 0.3 min(c, 0.02) h);
      --text: oklch(from var(--brand) 0.96 min(c, 0.008) h);
      --text-muted: oklch(from var(--brand) 0.76 min(c, 0.02) h);
      --primary: oklch(from var(--brand) max(l, 0.74) c h);
      --on-primary: #000;
      --primary-soft: oklch(from var(--brand) 0.32 min(c, 0.05) h);
      --primary-text: oklch(from var(--brand) 0.83 min(c, 0.11) h);
    }
  }
}
