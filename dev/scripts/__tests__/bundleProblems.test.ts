import { findBundleProblems } from '../bundleProblems';

test('accepts app and library modules just under the size limit', () => {
  const modulePaths = ['index.js', 'src/App.tsx', 'node_modules/library/dev/index.js'];

  expect(findBundleProblems(modulePaths, 5_999_999)).toEqual([]);
});

test('reports a module from dev/', () => {
  expect(findBundleProblems(['dev/config.ts'], 1)).toEqual(['dev/config.ts is development code']);
});

test('reports bytecode that reaches 6 MB', () => {
  expect(findBundleProblems([], 6_000_000)).toEqual([
    'bytecode must be under 6000000 bytes, but is 6000000',
  ]);
});

test('reports two builds of @firebase/app', () => {
  const modulePaths = [
    'node_modules/@firebase/app/dist/index.cjs.js',
    'node_modules/@firebase/app/dist/esm/index.esm.js',
  ];

  expect(findBundleProblems(modulePaths, 1)).toEqual(['@firebase/app is bundled 2 times']);
});
