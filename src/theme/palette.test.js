import { wcagContrast } from 'culori';

import { buildPalette } from './palette';

const PAGE_BACKGROUNDS = ['background', 'surface', 'surfaceMuted', 'primarySoft'];
const BACKGROUNDS_BY_TEXT_TOKEN = {
  text: PAGE_BACKGROUNDS,
  textMuted: PAGE_BACKGROUNDS,
  primaryText: PAGE_BACKGROUNDS,
  onPrimary: ['primary'],
  onDark: ['darkSurface'],
  onDarkMuted: ['darkSurface'],
  success: ['successSoft', 'surface'],
  warning: ['warningSoft', 'surface'],
  danger: ['dangerSoft', 'surface', 'background'],
};
const THREE_DIGIT_COLORS = Array.from(
  { length: 4096 },
  (_, index) => `#${index.toString(16).padStart(3, '0')}`,
);

function getLowestContrast(palette) {
  const contrasts = Object.entries(BACKGROUNDS_BY_TEXT_TOKEN).flatMap(([token, backgrounds]) =>
    backgrounds.map((background) => wcagContrast(palette[token], palette[background])),
  );
  return Math.min(...contrasts);
}

it.each(['light', 'dark'])(
  'keeps 4.5:1 text contrast for every three-digit colour in %s',
  (colorScheme) => {
    const failingColors = THREE_DIGIT_COLORS.filter(
      (color) => getLowestContrast(buildPalette(color, colorScheme)) < 4.5,
    );

    expect(failingColors).toEqual([]);
  },
);

it('uses the tenant colour unchanged as the light primary', () => {
  expect(buildPalette('#0E7C66', 'light').primary).toBe('#0e7c66');
});

it.each(['light', 'dark'])(
  'keeps 4.5:1 text contrast for every avatar hue in %s',
  (colorScheme) => {
    const { avatarColors } = buildPalette('#0E7C66', colorScheme);

    const contrasts = avatarColors.map(({ fill, text }) => wcagContrast(fill, text));

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  },
);
