import { Dimensions } from 'react-native';

/** react-native-web drops the scaling props, so they are read from the element's React fiber. */
function getMaxFontScale(element) {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
  for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}

/** Renders the app as a phone with the text size `fontScale` does, until the page reloads. */
export function simulateFontScale(fontScale) {
  const root = document.getElementById('root');

  function scaleNewText() {
    for (const element of root.querySelectorAll('[style*="font-size"]:not([data-scaled])')) {
      const scale = Math.min(fontScale, getMaxFontScale(element));
      const { style, dataset } = element;
      for (const property of ['fontSize', 'lineHeight'])
        if (style[property]) style[property] = `calc(${style[property]} * ${scale})`;
      dataset.scaled = 'true';
    }
  }

  scaleNewText();
  new MutationObserver(scaleNewText).observe(root, { childList: true, subtree: true });
  // react-native-web always reports a fontScale of 1.
  Dimensions.addEventListener('change', (sizes) => Object.assign(sizes.window, { fontScale }));
  window.visualViewport.dispatchEvent(new Event('resize'));
}
