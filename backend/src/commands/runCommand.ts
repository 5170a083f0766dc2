function explain(error: NodeJS.ErrnoException): string {
  // A connection that was tried over IPv4 and IPv6 fails with a list, and no message of its own.
  if (error instanceof AggregateError) return explain(error.errors[0] as Error);
  // The server connects to nothing else.
  const isUnreachable = error.syscall === 'connect' || error.syscall === 'getaddrinfo';
  return (isUnreachable ? 'Cannot reach the database at DATABASE_URL: ' : '') + error.message;
}

/** An operator gets a failure's message and exit code, and no stack. */
export async function runCommand(command: () => Promise<unknown>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(explain(error as Error));
    process.exit(1);
  }
}
