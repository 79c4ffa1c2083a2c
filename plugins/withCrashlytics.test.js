/** @jest-environment node */

const path = require('node:path');

const withCrashlytics = require('./withCrashlytics');

function listModifiedPlatforms(hasFirebase) {
  const config = { _internal: { projectRoot: path.dirname(__dirname) } };
  const { mods } = withCrashlytics(config, hasFirebase);
  return ['android', 'ios'].filter((platform) => Object.keys(mods[platform]).length > 0);
}

it.each([
  [{ android: false, ios: false }, []],
  [{ android: true, ios: false }, ['android']],
  [{ android: false, ios: true }, ['ios']],
  [{ android: true, ios: true }, ['android', 'ios']],
])('with hasFirebase=%j, modifies the projects %j', (hasFirebase, expectedPlatforms) => {
  expect(listModifiedPlatforms(hasFirebase)).toEqual(expectedPlatforms);
});
