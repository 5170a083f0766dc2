export default function stopServer() {
  return globalThis.builtServer.close();
}
