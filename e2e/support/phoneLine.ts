import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

/** An installed app has its own files even with no signal, so these pass a cut line. */
const APP_FILE_REQUEST = /^sec-fetch-dest: (document|script|font|image)/im;

/** One phone's connection to the server. Cutting it really ends every socket, the live one too. */
export async function openPhoneLine(serverUrl: string) {
  const sockets = new Set<Socket>();
  let isCut = false;

  const relay = createServer((phone) => {
    const server = connect(Number(new URL(serverUrl).port), '127.0.0.1');
    for (const socket of [phone, server]) {
      sockets.add(socket.setNoDelay());
      socket.on('error', () => phone.destroy()).on('close', () => sockets.delete(socket));
    }
    phone.on('close', () => server.destroy());
    phone.on('data', (sent) => {
      if (isCut && !APP_FILE_REQUEST.test(sent.toString())) phone.destroy();
      else server.write(sent);
    });
    server.pipe(phone);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  function cut() {
    isCut = true;
    sockets.forEach((socket) => socket.destroy());
  }

  return {
    url: `http://127.0.0.1:${relay.address().port}`,
    isCut: () => isCut,
    cut,
    mend: () => void (isCut = false),
    close() {
      cut();
      relay.close();
    },
  };
}
