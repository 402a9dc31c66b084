// expo-notifications asks Apple for push, but every reminder is scheduled on the phone.
const { withEntitlementsPlist } = require('expo/config-plugins')

module.exports = config => withEntitlementsPlist(config, entitlements => {
  delete entitlements.modResults['aps-environment']
  return entitlements
})
