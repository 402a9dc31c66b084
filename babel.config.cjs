module.exports = api => {
  api.cache(true)
  return {
    presets: ['babel-preset-expo'],
    plugins: ['./plugins/inlineIcons.cjs', 'react-native-paper/babel']
  }
}
