/** A phone's system keeps the app and its data. */
export function keepAppOffline(): void {}

export async function reloadIfStale(): Promise<void> {}
