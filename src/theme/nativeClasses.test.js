/** @jest-environment node */

// The browser preview applies real CSS, so it accepts classes that NativeWind drops on a phone.

import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parseSync, traverse } from '@babel/core';

import { compileNativeStyles } from '../../dev/testing/nativeStyles/compile';

const SOURCE_DIRECTORY = path.resolve(__dirname, '..');
// Matches className, widthClass, SIZE_CLASSES and getOutlineClasses.
const CLASS_HOLDER_PATTERN = /class(name|es)?$/i;

function isClassHolder({ node }) {
  return CLASS_HOLDER_PATTERN.test((node.id ?? node.key ?? node.name)?.name ?? '');
}

function listFileClasses(filePath) {
  const classNames = [];
  const options = { configFile: false, parserOpts: { plugins: ['jsx'] } };
  traverse(parseSync(readFileSync(filePath, 'utf8'), options), {
    'StringLiteral|TemplateElement'(literal) {
      const isCondition = literal.findParent(({ key }) => key === 'test');
      if (isCondition || !literal.findParent(isClassHolder)) return;
      const { value } = literal.node;
      classNames.push(...(value.raw ?? value).split(' ').filter(Boolean));
    },
  });
  return classNames;
}

function listUsedClasses() {
  const classNames = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((fileName) => /(?<!\.test)\.js$/.test(fileName))
    .flatMap((fileName) => listFileClasses(path.join(SOURCE_DIRECTORY, fileName)));
  return [...new Set(classNames)];
}

const nativeRules = compileNativeStyles(process.env.EXPO_OS).rules;

function isSupported(className) {
  const { n: rules = [], warnings = [] } = nativeRules[className] ?? {};
  return warnings.length === 0 && rules.some(({ d: declarations }) => declarations?.length > 0);
}

it('compiles every class in src/ to a native style', () => {
  const classNames = listUsedClasses();

  expect(classNames).toEqual(expect.arrayContaining(['active:opacity-60', 'bg-success-soft']));
  expect(classNames.filter((className) => !isSupported(className))).toEqual([]);
});
