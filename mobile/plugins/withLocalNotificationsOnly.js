const { withEntitlementsPlist } = require('expo/config-plugins');

/** Reminders are scheduled on the phone, so the app needs no push entitlement. */
module.exports = function withLocalNotificationsOnly(config) {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
};
