export function PrivacyScreen(): null {
  return null;
}
