let objectUrl: string | undefined;

export function eraseSharedFiles(): void {
  if (objectUrl) URL.revokeObjectURL(objectUrl);
}

export function shareJsonFile(name: string, json: string): Promise<void> {
  eraseSharedFiles();
  objectUrl = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href: objectUrl, download: name }).click();
  return Promise.resolve();
}
