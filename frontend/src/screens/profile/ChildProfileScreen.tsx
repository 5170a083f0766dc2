export function ChildProfileScreen(): null {
  return null;
}
