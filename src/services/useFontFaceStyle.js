import { useEffect, useState } from 'react';

const stylesByFonts = new WeakMap();

async function buildFontFaceStyle(fonts, loadFontUrl) {
  const rules = await Promise.all(
    fonts.map(async ({ family, weight, source }) => {
      const url = await loadFontUrl(source);
      return `@font-face { font-family: ${family}; font-weight: ${weight}; src: url(${url}); }`;
    }),
  );
  stylesByFonts.set(fonts, `<style>${rules.join('')}</style>`);
  return stylesByFonts.get(fonts);
}

/**
 * Returns a style element that embeds `fonts`, because a web view cannot use the app's fonts.
 * It is null while they load, and empty after a failure, which leaves the system font.
 */
export function useFontFaceStyle(fonts, loadFontUrl) {
  const [style, setStyle] = useState(stylesByFonts.get(fonts) ?? null);
  useEffect(() => {
    if (style === null) buildFontFaceStyle(fonts, loadFontUrl).then(setStyle, () => setStyle(''));
  }, [style, fonts, loadFontUrl]);
  return style;
}
