// A phone runs the app only once, so nothing else writes to its storage.

export function watchOtherTabs(_onMark: () => void): void {}

export function watchStorageKey(_key: string, _onChange: () => void): void {}
