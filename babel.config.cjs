module.exports = api => {
  api.cache(true)
  return {
    presets: ['babel-preset-expo'],
    plugins: ['@lingui/babel-plugin-lingui-macro', './plugins/inlineIcons.cjs', 'react-native-paper/babel'],
    env: {
      production: { plugins: ['./plugins/dropEnglish.cjs'] },
      test: { plugins: ['@babel/plugin-transform-dynamic-import'] }
    }
  }
}
