export function DeletedChildrenScreen(): null {
  return null;
}
