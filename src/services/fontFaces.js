import { useEffect, useState } from 'react';

import { useServices } from './ServicesContext';

/** Reads each set of fonts once. `loadFontUrl(source)` resolves with a data URL. */
export function createFontFaceCache(loadFontUrl) {
  const stylesByFonts = new Map();

  async function buildRule({ family, weight, source }) {
    const url = await loadFontUrl(source);
    return `@font-face { font-family: ${family}; font-weight: ${weight}; src: url(${url}); }`;
  }

  return {
    findStyle: (fonts) => stylesByFonts.get(fonts),
    async loadStyle(fonts) {
      const rules = await Promise.all(fonts.map(buildRule));
      stylesByFonts.set(fonts, `<style>${rules.join('')}</style>`);
      return stylesByFonts.get(fonts);
    },
  };
}

/**
 * Returns a style element that embeds `fonts`, because a web view cannot use the app's fonts.
 * It is null while they load, and empty after a failure, which leaves the system font.
 */
export function useFontFaceStyle(fonts) {
  const { fontFaceCache } = useServices();
  const [style, setStyle] = useState(fontFaceCache.findStyle(fonts) ?? null);
  useEffect(() => {
    if (style === null) fontFaceCache.loadStyle(fonts).then(setStyle, () => setStyle(''));
  }, [style, fonts, fontFaceCache]);
  return style;
}
