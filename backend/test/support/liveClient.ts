import { on, once } from 'node:events';
import { WebSocket } from 'ws';

/** An open `/live` socket. `next` gives its messages in order, and `closed` its close code. */
export async function openSocket(url: string, options = {}) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/live`, options);
  const received = [];
  socket.on('message', (text) => received.push(JSON.parse(text)));
  const messages = on(socket, 'message');
  const closed = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  const next = async () => JSON.parse((await messages.next()).value[0]);
  return { socket, received, closed, next };
}

/** A socket that has signed in as this parent, with the server's first message as `ready`. */
export async function listenAs({ url, token }, options = {}) {
  const live = await openSocket(url, options);
  live.socket.send(JSON.stringify({ token }));
  return { ...live, ready: await live.next() };
}
