/** Tells when another browser tab queues a mark. A phone runs the app only once. */
export function watchOtherTabs(_onMark: () => void): void {}
