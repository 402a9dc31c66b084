const UNTRANSPILED = [
  '(jest-)?react-native[^/]*', '@react-native[^/]*', 'expo[^/]*', '@expo[^/]*', '@react-navigation', 'standard-navigation',
  'gifted-charts-core', '@noble', '@bugsnag', '@lingui', '@messageformat'
]

const project = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/native/*.test.jsx'],
  setupFiles: ['react-native-gesture-handler/jestSetup.js', '<rootDir>/node_modules/@react-native-google-signin/google-signin/jest/build/jest/setup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/native/support/deviceStandIns.js'],
  transform: { '\\.mjs$': 'babel-jest', '\\.po$': '<rootDir>/test/native/support/catalogueTransform.cjs' },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED.join('|')})/)`],
  fakeTimers: { enableGlobally: true }
})

export default {
  projects: [project('android'), project('ios')],
  testTimeout: 120_000,
  // Each file leaves a whole app as garbage. Freeing a gigabyte of it outlasts the half second that Jest gives a worker to exit.
  workerIdleMemoryLimit: '500MB'
}
