/** The iOS app group in app.json. It names the shared container and defaults, and is also a keychain access group. */
export const APP_GROUP = 'group.app.twofold';
