export function ChildModeEntryScreen(): null {
  return null;
}
