export function GoalEditorScreen(): null {
  return null;
}
