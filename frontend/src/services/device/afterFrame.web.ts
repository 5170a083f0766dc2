/** Lets the browser paint first. An animation frame would never come in a hidden tab. */
export function afterFrame(work: () => void): void {
  setTimeout(work);
}
