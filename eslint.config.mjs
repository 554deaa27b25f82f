import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import { configs as typescriptConfigs } from 'typescript-eslint';

/** For each directory of src/, the directories that it must not import. */
const FORBIDDEN_IMPORTS = {
  utils: ['models', 'theme', 'services', 'widgets', 'store', 'components', 'screens', 'navigation'],
  models: ['theme', 'services', 'widgets', 'store', 'components', 'screens', 'navigation'],
  theme: ['services', 'widgets', 'store', 'components', 'screens', 'navigation'],
  services: ['store', 'screens', 'navigation'],
  widgets: ['store', 'components', 'screens', 'navigation'],
  components: ['services', 'widgets', 'store', 'screens', 'navigation'],
  store: ['components', 'screens', 'navigation'],
};

const layerZones = Object.entries(FORBIDDEN_IMPORTS).map(([layer, forbiddenLayers]) => ({
  target: `./src/${layer}`,
  from: forbiddenLayers.map((forbiddenLayer) => `./src/${forbiddenLayer}`),
}));

const HERMES_INTL_MESSAGE = 'Hermes does not implement this Intl API on every platform.';
const UNSUPPORTED_INTL_MEMBERS = [
  'supportedValuesOf',
  'DisplayNames',
  'RelativeTimeFormat',
  'PluralRules',
  'ListFormat',
  'Segmenter',
];

/** The components that NativeWind styles, and our own that forward `className` to one of them. */
const CLASS_NAME_COMPONENTS = [
  'View',
  'Text',
  'NativeText',
  'TextInput',
  'Pressable',
  'ScrollView',
  'PressableScale',
  'Button',
  'Card',
  'StatCard',
];

export default defineConfig(
  { ignores: ['dev/dist', '**/.expo', 'ios', 'android', 'coverage', 'test-results'] },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptConfigs.strict],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // The compiler reports these, without parsing every imported package a second time.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.spec.*', 'test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**', 'index.tsx'],
    ignores: ['**/*.spec.*'],
    rules: {
      'no-console': 'error',
      'import/no-default-export': 'error',
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['./src', './index.tsx'], from: ['./dev', './test'] }] },
      ],
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'fetch'],
      'no-restricted-properties': [
        'error',
        { property: 'formatToParts', message: HERMES_INTL_MESSAGE },
        { property: 'formatRange', message: HERMES_INTL_MESSAGE },
        { property: 'toSorted', message: 'Hermes does not implement Array.prototype.toSorted.' },
        ...UNSUPPORTED_INTL_MEMBERS.map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_INTL_MESSAGE,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: "Property[key.name='notation']", message: HERMES_INTL_MESSAGE },
        {
          selector: `JSXOpeningElement:not([name.name=/^(${CLASS_NAME_COMPONENTS.join('|')})$/]) > JSXAttribute[name.name='className']`,
          message: 'NativeWind does not style this component on a phone. Use `style`.',
        },
        {
          selector:
            "JSXElement[openingElement.name.name!='Text'] > JSXExpressionContainer > Literal",
          message: 'A string outside Text is an error on a phone.',
        },
        { selector: "Literal[value='web']", message: 'Browser stand-ins belong in dev/.' },
      ],
    },
  },
);
