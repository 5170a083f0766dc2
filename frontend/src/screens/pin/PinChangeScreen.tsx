export function PinChangeScreen(): null {
  return null;
}
