import axios from 'axios';
import { WebSocket } from 'ws';

const sendOverHttp = axios.getAdapter('http');
const wires = [];

/** A real socket that obeys the wire of the phone that opened it. */
export class WireSocket extends WebSocket {
  constructor(url) {
    const [, server, number] = url.match(/(.*)\/wire-(\d+)\/live$/);
    const wire = wires[number];
    super(`${server}/live`);
    this.wire = wire;
    wire.socketTries.push(Date.now());
    wire.sockets.add(this);
    wire.gotToken.add(server.replace(/^ws/, 'http'));
    this.on('error', () => {});
    this.on('close', () => wire.sockets.delete(this));
    if (wire.isCut || wire.blocksSockets) this.terminate();
  }

  emit(event, ...details) {
    if (event !== 'message') return super.emit(event, ...details);
    const deliver = () => super.emit(event, ...details);
    const isHeld = this.hasAnswered && this.wire.heldPushes;
    this.hasAnswered = true;
    return isHeld ? this.wire.heldPushes.push(deliver) > 0 : deliver();
  }
}

/** The network between one phone and the real server, with the faults that a test asks for. */
export function createWire() {
  const faults = [];
  const wire = {
    /** In a socket's address, it says whose socket that is. */
    path: `/wire-${wires.length}`,
    /** Each call as `PUT /tasks/…`, with its body and the time at which it left. */
    calls: [],
    /** The addresses that were sent a token. */
    gotToken: new Set(),
    callsUnderWay: 0,
    sockets: new Set(),
    socketTries: [],
    /** The server is out of reach, although the phone has a network. */
    isCut: false,
    blocksSockets: false,
    /** Make it a list, and pushes wait there as functions that deliver them. */
    heldPushes: null,

    callsTo: (start) => wire.calls.filter(({ line }) => line.startsWith(start)),

    dropSockets: () => wire.sockets.forEach((socket) => socket.terminate()),

    setCut(isCut) {
      wire.isCut = isCut;
      if (isCut) wire.dropSockets();
    },

    mend() {
      faults.length = 0;
      wire.heldPushes = null;
    },

    /** The next call that starts like this goes to `handle`, which may `send` it to the server. */
    onNext: (start, handle) => faults.push({ start, handle }),

    answerNext: (start, status, data) => wire.onNext(start, () => ({ status, data, headers: {} })),

    loseNextReply: (start) =>
      wire.onNext(start, (send) => send().then(() => Promise.reject(new Error('reply lost')))),

    /** The server acts at once. Its reply waits until the returned function is called. */
    holdNextReply(start) {
      let release;
      const released = new Promise((resolve) => (release = resolve));
      wire.onNext(start, (send) => send().then((reply) => released.then(() => reply)));
      return release;
    },

    async adapter(config) {
      const line = `${config.method.toUpperCase()} ${config.url}`;
      const call = { line, body: config.data && JSON.parse(config.data), at: Date.now() };
      wire.calls.push(call);
      if (config.headers.Authorization) wire.gotToken.add(config.baseURL);
      if (wire.isCut) throw new Error('server out of reach');
      const send = async () => {
        wire.callsUnderWay += 1;
        const request = { ...config, proxy: false, timeout: 0 };
        const reply = await sendOverHttp(request).finally(() => (wire.callsUnderWay -= 1));
        call.wasAccepted = reply.status < 300;
        return reply;
      };
      const index = faults.findIndex(({ start }) => line.startsWith(start));
      return index < 0 ? send() : faults.splice(index, 1)[0].handle(send);
    },
  };
  wires.push(wire);
  return wire;
}

const nextTurn = () => new Promise((resolve) => setImmediate(resolve));

/** A pong comes after every push that the server sent before it. */
const roundTrip = (socket) =>
  new Promise((resolve) => {
    const end = () => resolve(socket.off('pong', end).off('close', end));
    socket.on('pong', end).on('close', end).ping();
  });

/** Waits until nothing is on its way between any phone and the server. No time passes. */
export async function settle() {
  const sockets = () => wires.flatMap((wire) => [...wire.sockets]);
  const isQuiet = () =>
    wires.every(({ callsUnderWay }) => callsUnderWay === 0) &&
    sockets().every((socket) => socket.hasAnswered && socket.readyState === WebSocket.OPEN);

  for (let quietTurns = 0; quietTurns < 3;) {
    if (quietTurns === 1) await Promise.all(sockets().map(roundTrip));
    await nextTurn();
    quietTurns = isQuiet() ? quietTurns + 1 : 0;
  }
}
