export function PasswordChangeScreen(): null {
  return null;
}
