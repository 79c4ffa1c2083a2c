const path = require('node:path');

module.exports = {
  input: path.join(__dirname, 'src/theme/global.css'),
  configPath: path.join(__dirname, 'tailwind.config.js'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
};
