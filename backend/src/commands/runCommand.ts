function explain(error: unknown): string {
  // A connection that was tried over IPv4 and IPv6 fails with a list, and no message of its own.
  if (error instanceof AggregateError) return error.errors.map(explain).join(', ');
  return error instanceof Error ? error.message : String(error);
}

/** An operator gets a failure's message and exit code, and no stack. */
export async function runCommand(command: () => Promise<unknown>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(explain(error));
    process.exit(1);
  }
}
