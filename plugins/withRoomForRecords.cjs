// AsyncStorage on Android stops at 6 MB unless Gradle is told otherwise; an account may hold 200,000 records.
const { withGradleProperties } = require('expo/config-plugins')

const ROOM = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '250' }

module.exports = config => withGradleProperties(config, gradle => {
  gradle.modResults = [...gradle.modResults.filter(({ key }) => key !== ROOM.key), ROOM]
  return gradle
})
