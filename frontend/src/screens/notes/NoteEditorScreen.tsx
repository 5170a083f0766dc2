export function NoteEditorScreen(): null {
  return null;
}
