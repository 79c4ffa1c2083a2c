const { readFileSync } = require('node:fs');

const DefaultSequencer = require('@jest/test-sequencer').default;

const RENDER_HELPER_PATTERN = /\brender(App|SettledApp|Form|Tasks)\b/;

function isScreenTest({ path }) {
  return RENDER_HELPER_PATTERN.test(readFileSync(path, 'utf8'));
}

/**
 * A project's first screen test compiles the whole app, and any worker that starts another one
 * meanwhile repeats that work. So the other workers start with the unit tests.
 */
module.exports = class TestSequencer extends DefaultSequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const screenTests = sortedTests.filter(isScreenTest);
    const unitTests = sortedTests.filter((test) => !screenTests.includes(test));
    const isFirstOfProject = (test) =>
      test === screenTests.find(({ context }) => context === test.context);
    return [
      ...screenTests.filter(isFirstOfProject),
      ...unitTests,
      ...screenTests.filter((test) => !isFirstOfProject(test)),
    ];
  }
};
