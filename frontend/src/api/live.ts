import { API_VERSION, type LiveMessage } from '@aile-panosu/core';
import { decodeLiveMessage } from './decode';
import { REQUEST_TIMEOUT_MS } from './timeout';

interface LiveListener {
  onMessage: (message: LiveMessage) => void;
  /** Without a code where the server never answered. */
  onClose: (code?: number) => void;
}

/** Opens `/live` and signs in. After the returned function is called, the listener hears nothing. */
export function openLiveSocket(
  serverAddress: string,
  token: string,
  { onMessage, onClose }: LiveListener,
): () => void {
  const socket = new WebSocket(`${serverAddress.replace(/^http/i, 'ws')}/live`);

  function disconnect(): void {
    clearTimeout(answerTimer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }
  function end(code?: number): void {
    disconnect();
    onClose(code);
  }
  const answerTimer = setTimeout(() => end(), REQUEST_TIMEOUT_MS);

  socket.onopen = () => socket.send(JSON.stringify({ token, apiVersion: API_VERSION }));
  socket.onmessage = ({ data }: MessageEvent<string>) => {
    clearTimeout(answerTimer);
    const message = decodeLiveMessage(data);
    if (message) onMessage(message);
  };
  socket.onclose = ({ code }) => end(code);
  return disconnect;
}
