// Loaded into the demo's process. It sees a home network, and yet listens on loopback only.
import { syncBuiltinESMExports } from 'node:module';
import { Server } from 'node:net';
import os from 'node:os';

os.networkInterfaces = () => ({
  docker0: [{ address: '172.17.0.1' }],
  wlan0: [{ address: '192.168.1.20' }],
});
syncBuiltinESMExports();

const { listen } = Server.prototype;
Server.prototype.listen = function (port, host) {
  console.log(`Asked to listen on ${host}`);
  return listen.call(this, port, '127.0.0.1');
};
