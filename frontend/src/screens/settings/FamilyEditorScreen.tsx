export function FamilyEditorScreen(): null {
  return null;
}
