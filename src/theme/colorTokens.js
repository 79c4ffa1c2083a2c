// CommonJS, because tailwind.config.js reads this file in Node.

const COLOR_TOKENS = [
  'background',
  'surface',
  'surfaceMuted',
  'outline',
  'text',
  'textMuted',
  'primary',
  'primarySoft',
  'primaryText',
  'onPrimary',
  'darkSurface',
  'onDark',
  'onDarkMuted',
  'success',
  'successSoft',
  'warning',
  'warningSoft',
  'danger',
  'dangerSoft',
];

function toKebabCase(token) {
  return token.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

function getColorVariable(token) {
  return `--color-${toKebabCase(token)}`;
}

module.exports = { COLOR_TOKENS, getColorVariable, toKebabCase };
