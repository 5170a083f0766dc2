export function ChildModeScreen(): null {
  return null;
}
