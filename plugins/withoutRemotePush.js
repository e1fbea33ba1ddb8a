const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the push entitlement that expo-notifications adds, because the app shows only local notifications.
 * Mods run in reverse order, so this plugin is listed before expo-notifications.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutRemotePush(config) {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
};
