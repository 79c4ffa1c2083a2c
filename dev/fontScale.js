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

function scaleNewText(root) {
  for (const element of root.querySelectorAll('[style*="font-size"]')) {
    const { style } = element;
    for (const property of ['fontSize', 'lineHeight']) {
      if (!style[property].endsWith('px')) continue;
      const scale = `min(var(--font-scale), ${getMaxFontScale(element)})`;
      style[property] = `calc(${style[property]} * ${scale})`;
    }
  }
}

/** Returns a function that renders the app as a phone with the text size `fontScale` does. */
export function createFontScaleSimulator() {
  const root = document.getElementById('root');
  const observer = new MutationObserver(() => scaleNewText(root));
  const windowOverrides = { fontScale: 1 };
  // react-native-web always reports a fontScale of 1. This listener runs before the app's.
  Dimensions.addEventListener('change', (sizes) => Object.assign(sizes.window, windowOverrides));

  return function simulateFontScale(fontScale) {
    windowOverrides.fontScale = fontScale;
    root.style.setProperty('--font-scale', fontScale);
    if (fontScale === 1) {
      observer.disconnect();
    } else {
      scaleNewText(root);
      observer.observe(root, { childList: true, subtree: true, attributeFilter: ['style'] });
    }
    window.visualViewport.dispatchEvent(new Event('resize'));
  };
}
