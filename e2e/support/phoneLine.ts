import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

/** One phone's connection to the server. Cutting it really ends every socket, the live one too. */
export async function openPhoneLine(serverUrl: string) {
  const sockets = new Set<Socket>();
  let isCut = false;

  const relay = createServer((phone) => {
    if (isCut) return phone.destroy();
    const server = connect(Number(new URL(serverUrl).port), '127.0.0.1');
    for (const socket of [phone, server]) {
      sockets.add(socket.setNoDelay());
      socket.on('error', () => phone.destroy()).on('close', () => sockets.delete(socket));
    }
    phone.on('close', () => server.destroy());
    phone.pipe(server).pipe(phone);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  function cut() {
    isCut = true;
    sockets.forEach((socket) => socket.destroy());
  }

  return {
    url: `http://127.0.0.1:${relay.address().port}`,
    cut,
    mend: () => void (isCut = false),
    close() {
      cut();
      relay.close();
    },
  };
}
