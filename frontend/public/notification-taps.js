// Part of the service worker: a tap on a reminder brings up the app.
self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  const windows = self.clients.matchAll({ type: 'window' });
  event.waitUntil(windows.then(([open]) => open?.focus() ?? self.clients.openWindow('/')));
});
