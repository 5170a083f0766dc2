const turns = new Map<string, number>();

/** The next of a moment's lines. It starts anywhere, and repeats none until all have been said. */
export function pickLine(lines: readonly string[]): string {
  const key = lines.join();
  const turn = (turns.get(key) ?? Math.floor(Math.random() * lines.length)) + 1;
  turns.set(key, turn);
  return lines[turn % lines.length] ?? '';
}
