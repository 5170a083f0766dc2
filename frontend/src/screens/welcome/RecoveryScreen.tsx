export function RecoveryScreen(): null {
  return null;
}
