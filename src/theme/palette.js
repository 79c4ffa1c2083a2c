import { clampChroma, formatHex, oklch, wcagContrast } from 'culori';

export const FOYER_COLOR = '#0E7C66';
export const NEARLY_TRANSPARENT = '#00000001';
export const TAB_BAR_SHADOW = '0 8px 24px rgba(0, 0, 0, 0.12)';

const WHITE = '#ffffff';
const BLACK = '#000000';
const MIN_TEXT_CONTRAST = 4.5;

// Each shade is [OKLCH lightness, chroma cap], applied to the tenant's hue.
const ON_DARK_SHADES = { onDark: [0.97, 0.008], onDarkMuted: [0.86, 0.04] };
const SCHEMES = {
  light: {
    primaryLightnessRange: [0, 0.86],
    shades: {
      background: [0.968, 0.005],
      surface: [1, 0],
      surfaceMuted: [0.935, 0.008],
      outline: [0.64, 0.02],
      text: [0.24, 0.03],
      textMuted: [0.48, 0.02],
      primarySoft: [0.92, 0.04],
      primaryText: [0.45, 0.12],
      darkSurface: [0.24, 0.03],
      ...ON_DARK_SHADES,
    },
    statusColors: {
      success: '#1C6B37',
      successSoft: '#E4F3E8',
      warning: '#7A5200',
      warningSoft: '#FFF0CC',
      danger: '#B3261E',
      dangerSoft: '#FCE8E5',
    },
  },
  dark: {
    primaryLightnessRange: [0.74, 1],
    shades: {
      background: [0.18, 0.012],
      surface: [0.24, 0.016],
      surfaceMuted: [0.3, 0.02],
      outline: [0.54, 0.02],
      text: [0.96, 0.008],
      textMuted: [0.76, 0.02],
      primarySoft: [0.32, 0.05],
      primaryText: [0.83, 0.11],
      darkSurface: [0.32, 0.05],
      ...ON_DARK_SHADES,
    },
    statusColors: {
      success: '#8AD6A0',
      successSoft: '#1B3A25',
      warning: '#F2C66B',
      warningSoft: '#3F3212',
      danger: '#FF9C8F',
      dangerSoft: '#47201B',
    },
  },
};

const AVATAR_HUES = [25, 55, 85, 150, 205, 250, 290, 320];

function buildAvatarColors(fillLightness, textLightness) {
  const toHex = (l, c, h) => formatHex(clampChroma({ mode: 'oklch', l, c, h }, 'oklch'));
  return AVATAR_HUES.map((hue) => ({
    fill: toHex(fillLightness, 0.06, hue),
    text: toHex(textLightness, 0.09, hue),
  }));
}

const AVATAR_COLORS = { light: buildAvatarColors(0.9, 0.38), dark: buildAvatarColors(0.38, 0.9) };

/** Derives every colour token from `primaryColor`, for `colorScheme` 'light' or 'dark'. */
export function buildPalette(primaryColor, colorScheme) {
  const { primaryLightnessRange, shades, statusColors } = SCHEMES[colorScheme];
  const baseColor = oklch(primaryColor);
  const buildShade = (lightness, chromaCap) =>
    formatHex(
      clampChroma({ ...baseColor, l: lightness, c: Math.min(baseColor.c, chromaCap) }, 'oklch'),
    );

  const [minLightness, maxLightness] = primaryLightnessRange;
  const primaryLightness = Math.min(Math.max(baseColor.l, minLightness), maxLightness);
  const primary =
    primaryLightness === baseColor.l
      ? formatHex(primaryColor)
      : buildShade(primaryLightness, baseColor.c);
  return {
    ...Object.fromEntries(
      Object.entries(shades).map(([token, shade]) => [token, buildShade(...shade)]),
    ),
    ...statusColors,
    avatarColors: AVATAR_COLORS[colorScheme],
    primary,
    onPrimary: wcagContrast(primary, WHITE) >= MIN_TEXT_CONTRAST ? WHITE : BLACK,
  };
}
