export async function followInviteLinks(): Promise<void> {}
