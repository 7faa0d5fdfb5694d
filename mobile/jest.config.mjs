import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const require = createRequire(import.meta.url);

const ESM_ONLY_PACKAGES = [
  '@exodus/bytes',
  '@shopify/flash-list',
  'bwip-js',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'entities',
  'htmlparser2',
  'uuid',
];

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babelOptions] = preset.transform['\\.[jt]sx?$'];
  // Jest runs CommonJS, where import() has to become require().
  const plugins = ['@babel/plugin-transform-dynamic-import'];
  const babelTransform = [transformer, { ...babelOptions, presets: ['babel-preset-expo'], plugins }];
  return {
    ...preset,
    roots: ['<rootDir>/test'],
    resolver: '<rootDir>/test/setup/resolver.cjs',
    // This entry has only an "import" condition, which Jest does not resolve.
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^bwip-js/generic$': fileURLToPath(import.meta.resolve('bwip-js/generic')),
    },
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['bytesPlatform', 'nativeModules', 'nativeViews', 'offlineNetwork'].map(
      (name) => `<rootDir>/test/setup/${name}.ts`,
    ),
    // The presets for one platform expect a Babel config file, which the app does not need.
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': babelTransform,
      '\\.mjs$': babelTransform,
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(.pnpm|', `(${ESM_ONLY_PACKAGES.join('|')}|`),
    ),
  };
}

export default { projects: [project('ios'), project('android')], testTimeout: 180_000 };
