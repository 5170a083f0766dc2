export async function restoreChildMode(): Promise<void> {}
