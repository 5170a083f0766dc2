export function LibraryScreen(): null {
  return null;
}
