import { FONT_ASSETS, FONT_FAMILIES, TEXT_STYLES } from '@/theme/typography';

const FONT_FAMILY = 'Manrope';
const MAX_FONT_SCALE = 2;
const MAX_TITLE_FONT_SCALE = 1.4;
// Keeps a heading between the sizes of the title and the text.
const MAX_HEADING_FONT_SCALE = 1.8;
// Longer text needs more size and leading than the interface's body style.
const READING_STYLE = { fontSize: 16, lineHeight: 25 };

export const RICH_TEXT_FONTS = [
  { family: FONT_FAMILY, weight: 500, source: FONT_ASSETS[FONT_FAMILIES.medium] },
  { family: FONT_FAMILY, weight: 700, source: FONT_ASSETS[FONT_FAMILIES.bold] },
];

export function buildRichTextStyles({ palette, fontScale, paddingBottom }) {
  function formatFont({ fontSize, lineHeight, letterSpacing = 0 }, maxScale = MAX_FONT_SCALE) {
    return `font-size: ${fontSize * Math.min(fontScale, maxScale)}px;
      line-height: ${lineHeight / fontSize}; letter-spacing: ${letterSpacing}px;`;
  }

  return `
    * { box-sizing: border-box; margin: 0; }
    html { background: ${palette.background}; -webkit-text-size-adjust: 100%; }
    body {
      padding: 4px 20px ${paddingBottom + 16}px; color: ${palette.text};
      font-family: ${FONT_FAMILY}, system-ui, sans-serif; font-weight: 500;
      overflow-wrap: break-word; ${formatFont(READING_STYLE)}
    }
    header { margin-bottom: 14px; }
    header img {
      width: calc(100% + 8px); max-width: none; height: calc(50vw - 16px); margin: 0 -4px 20px;
      object-fit: cover; border-radius: 24px; background: ${palette.primarySoft};
    }
    header p {
      margin-bottom: 6px; color: ${palette.primaryText}; font-weight: 700;
      text-transform: uppercase; ${formatFont(TEXT_STYLES.label)}
    }
    header h1 { margin: 0; ${formatFont(TEXT_STYLES.title, MAX_TITLE_FONT_SCALE)} }
    aside { display: flex; align-items: center; gap: 12px; margin: 0 -4px 16px; padding: 16px; border-radius: 24px; }
    aside.warning { background: ${palette.warningSoft}; }
    aside.success { background: ${palette.successSoft}; }
    aside svg {
      flex: none; overflow: visible; width: 44px; height: 44px; padding: 11px; border-radius: 50%; background: ${palette.surface};
      fill: none; stroke: currentColor; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round;
    }
    aside strong { display: block; ${formatFont(TEXT_STYLES.rowTitle)} }
    aside p { color: ${palette.textMuted}; ${formatFont(TEXT_STYLES.caption)} }
    h1, h2 { margin: 26px 0 8px; ${formatFont(TEXT_STYLES.heading, MAX_HEADING_FONT_SCALE)} }
    h3, h4, h5, h6 { margin: 20px 0 6px; ${formatFont(TEXT_STYLES.rowTitle)} }
    main p, ul, ol, dl { margin: 10px 0; }
    main p:empty:not(:last-child)::before { content: '\\a0'; }
    main p, h1, h2, h3, h4, h5, h6 { unicode-bidi: plaintext; }
    li > :first-child, th > :first-child, td > :first-child, blockquote > :first-child { margin-top: 0; }
    li > :last-child, th > :last-child, td > :last-child, blockquote > :last-child { margin-bottom: 0; }
    ul, ol, dd { padding-inline-start: 1.5em; }
    li { margin: 6px 0; }
    li::marker, a { color: ${palette.primaryText}; font-weight: 700; }
    a { text-underline-offset: 3px; }
    figure, blockquote, pre, .table { margin: 18px 0; }
    img { display: block; max-width: 100%; height: auto; margin: auto; border-radius: 16px; }
    img:not([src]) { display: none; }
    figcaption, caption, footer { color: ${palette.textMuted}; ${formatFont(TEXT_STYLES.caption)} }
    figcaption, caption { margin-top: 8px; }
    footer { margin-top: 24px; }
    blockquote, pre { padding: 14px 16px; border-radius: 16px; background: ${palette.primarySoft}; }
    pre { white-space: pre-wrap; background: ${palette.surfaceMuted}; font-size: 0.85em; }
    code { font-family: ui-monospace, Menlo, monospace; }
    p code { padding: 1px 5px; border-radius: 6px; background: ${palette.surfaceMuted}; font-size: 0.85em; }
    sub, sup { line-height: 0; }
    hr { height: 1px; margin: 24px 0; border: 0; background: ${palette.outline}; opacity: 0.4; }
    .table { overflow-x: auto; border-radius: 16px; background: ${palette.surface}; }
    table { width: 100%; border-collapse: collapse; ${formatFont(TEXT_STYLES.body)} }
    th, td { padding: 11px 14px; text-align: start; vertical-align: top; }
    tr + tr, thead + tbody { border-top: 1px solid ${palette.surfaceMuted}; }
  `;
}
