const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Reminders are local, but expo-notifications always adds the push entitlement. Mods run in reverse
 * order, so this plugin must be listed before it.
 */
module.exports = function withoutPushEntitlement(config) {
    return withEntitlementsPlist(config, (plistConfig) => {
        delete plistConfig.modResults['aps-environment'];
        return plistConfig;
    });
};
