export function FamilySetupScreen(): null {
  return null;
}
