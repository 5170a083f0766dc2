let offeredUrl: string | undefined;

export function eraseOfferedFiles(): void {
  if (offeredUrl) URL.revokeObjectURL(offeredUrl);
}

export function offerJsonFile(name: string, json: string): Promise<void> {
  eraseOfferedFiles();
  offeredUrl = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href: offeredUrl, download: name }).click();
  return Promise.resolve();
}
