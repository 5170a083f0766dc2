export function NotesScreen(): null {
  return null;
}
