const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-widgets always asks for push notifications. List this plugin before it, so it runs after. */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
};
