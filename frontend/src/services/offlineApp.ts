/** A phone's system keeps the app and its data. */
export function keepAppOffline(): void {}
