import importX, { createNodeResolver } from 'eslint-plugin-import-x'
import lingui from 'eslint-plugin-lingui'
import reactHooks from 'eslint-plugin-react-hooks'
import globals from 'globals'
import neostandard from 'neostandard'
import noBareWords from './plugins/noBareWords.cjs'

const FRONTEND_LAYERS = ['component', 'hooks', 'helpers', 'platform']
const BACKEND_LAYERS = ['routes', 'controllers', 'services', 'db']
const TESTS = ['**/*.test.js', '**/*.test.jsx']

const ban = (regex, message) => ({ regex, message })
const ONLY_CALENDAR_USES_MOMENT = ban('^moment$', 'Use shared/calendar.js.')

const restrictImports = (files, ...patterns) => ({
  files: [files],
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] }
})

/** One side may not import the other, and a layer may not import one above it. */
function oneWayImports (side, otherSide, layers) {
  const always = [ban(`/${otherSide}/`, 'The app and the server meet only in shared/.'), ONLY_CALENDAR_USES_MOMENT]
  return [
    restrictImports(`src/${side}/**`, ...always),
    ...layers.slice(1).map((layer, index) => restrictImports(
      `src/${side}/${layer}/**`,
      ...always,
      ban(`^\\.\\..*/(${layers.slice(0, index + 1).join('|')})/`, `Imports run one way: ${layers.join(' → ')}.`)
    ))
  ]
}

const SHARED_IS_PURE = ban('/(frontend|backend)/|^node:|^(react|expo|@react)', 'shared/ is pure: no React, Node or storage.')
const SHARED_HAS_NO_CLOCK = 'shared/ has no clock: take today or now as an argument.'

// Node and Chromium have all of these, so no test would notice one.
const notOnHermes = name => `Hermes, which runs the phone app, lacks ${name}.`
const MISSING_ON_HERMES = [
  ...['toSorted', 'isSubsetOf', 'isSupersetOf', 'isDisjointFrom', 'symmetricDifference'].map(property => ({ property })),
  ...['Object.groupBy', 'Map.groupBy', 'Array.fromAsync', 'Iterator.from', 'Intl.ListFormat', 'Intl.RelativeTimeFormat', 'Intl.Segmenter']
    .map(name => ({ object: name.split('.')[0], property: name.split('.')[1] }))
].map(missing => ({ ...missing, message: notOnHermes('it') }))

const ITERATOR_HELPER = {
  selector: 'MemberExpression[property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/] > CallExpression.object' +
    ':matches([callee.property.name=/^(keys|values|entries)$/][arguments.length=0], [callee.property.name=matchAll])',
  message: `${notOnHermes('iterator helpers')} Spread it into an array first.`
}

// Words that are the same in every language: those that readers look for in typed text, names, and what lenders,
// offices and other programs are sent in English.
const NOT_TRANSLATED = [
  'src/shared/forum/{digitRuns,distressSigns,links,misleadingNames,offers/*,personNames,phoneNumbers,spelling}.js',
  'src/shared/grocery/{catalogItems.js,categories.js,sharedList.js,typing/**}',
  'src/shared/letters/{blanks,facts,layout,lenderMessage,letterHtml,toLender,toOffice}.js',
  'src/shared/{debts/historyCsv,guides/cues,lenders/names,philippines,sample/groceries}.js'
]

export default [
  ...neostandard({ ignores: ['dist/', 'android/', 'ios/', '.expo/', '.data/', 'test-results/'] }),
  {
    files: ['App.jsx', 'src/frontend/**/*.{js,jsx}'],
    plugins: { 'react-hooks': reactHooks },
    languageOptions: { globals: { requestAnimationFrame: 'readonly', cancelAnimationFrame: 'readonly' } },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      // Hooks return actions named for what they do, such as form.submit.
      'react/jsx-handler-names': 'off'
    }
  },
  { files: ['**/*.web.{js,jsx}', 'e2e/**', 'bench/**'], languageOptions: { globals: { ...globals.browser, __DEV__: 'readonly' } } },
  {
    files: ['App.jsx', 'src/**/*.{js,jsx}'],
    plugins: { circles: importX },
    settings: {
      'import-x/extensions': ['.js', '.jsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createNodeResolver({ extensions: ['.js', '.jsx'] })]
    },
    rules: { 'circles/no-cycle': ['error', { ignoreExternal: true }] }
  },
  {
    files: ['App.jsx', 'src/{frontend,shared,locales}/**/*.{js,jsx}'],
    ignores: [...TESTS, '**/*.web.{js,jsx}'],
    rules: { 'no-restricted-properties': ['error', ...MISSING_ON_HERMES], 'no-restricted-syntax': ['error', ITERATOR_HELPER] }
  },
  {
    files: ['App.jsx', 'src/{frontend,shared}/**/*.{js,jsx}'],
    ignores: [...TESTS, ...NOT_TRANSLATED],
    plugins: { lingui, ahon: { rules: { 'no-bare-words': noBareWords } } },
    rules: { 'ahon/no-bare-words': 'error', 'lingui/t-call-in-function': 'error', 'lingui/no-expression-in-message': 'error' }
  },
  { files: ['public/*.js'], languageOptions: { globals: globals.serviceworker } },
  { files: ['test/native/**'], languageOptions: { globals: globals.jest } },
  ...oneWayImports('frontend', 'backend', FRONTEND_LAYERS),
  ...oneWayImports('backend', 'frontend', BACKEND_LAYERS),
  restrictImports('src/shared/**', SHARED_IS_PURE, ONLY_CALENDAR_USES_MOMENT),
  restrictImports('src/shared/calendar.js', SHARED_IS_PURE),
  {
    files: ['src/shared/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': ['error',
        ITERATOR_HELPER,
        { selector: "NewExpression[callee.name='Date'][arguments.length=0]", message: SHARED_HAS_NO_CLOCK },
        { selector: "MemberExpression[object.name='Date'][property.name='now']", message: SHARED_HAS_NO_CLOCK }
      ]
    }
  }
]
