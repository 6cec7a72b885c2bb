// A phone runs one copy of the app.
export function claimStorage() {}
export function onStorageClaimed() {}
