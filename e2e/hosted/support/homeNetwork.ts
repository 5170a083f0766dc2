import { execFileSync, spawn } from 'node:child_process';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { expect } from '@playwright/test';
import dnsPacket from 'dns-packet';

const run = ([command, ...args]) => execFileSync(command, args);

/** A computer in a network namespace of its own, with a cable to that of the test and its phones. */
export async function createComputer() {
  const holder = spawn('unshare', ['--net', 'sh', '-c', 'echo; exec cat']);
  await once(holder.stdout, 'data');
  const inside = ['nsenter', `--net=/proc/${holder.pid}/ns/net`];
  const onPhones = (words) => run(['ip', ...words.split(' ')]);
  const onComputer = (words) => run([...inside, 'ip', ...words.split(' ')]);
  onPhones(`link add name wlan0 type veth peer name wlan0 netns ${holder.pid}`);
  onComputer('link set lo up');
  onComputer('link add name docker0 up type veth peer name veth0');
  onComputer('link set veth0 up');
  onComputer('address add 172.17.0.1/16 dev docker0');
  let phoneAddress;

  return {
    node: [...inside, process.execPath],

    /** As a router would. The phones get another address of the same network. */
    setAddress(address) {
      phoneAddress = address.replace(/\d+$/, '200');
      for (const [ip, own] of [
        [onPhones, phoneAddress],
        [onComputer, address],
      ]) {
        ip('link set wlan0 addrgenmode none');
        ip('address flush dev wlan0');
        ip(`address add ${own}/24 dev wlan0`);
        ip('link set wlan0 up');
      }
    },

    /** Asks as Android does, from a port of its own, and so overhears no announcement. */
    async expectToAnswer(name, address) {
      const asker = createSocket('udp4').bind(0, phoneAddress);
      await once(asker, 'listening');
      const heard = [];
      asker.on('message', (packet) => heard.push(...dnsPacket.decode(packet).answers));
      const question = dnsPacket.encode({ type: 'query', questions: [{ name, type: 'A' }] });
      const ask = () => (asker.send(question, 5353, '224.0.0.251'), heard.splice(0)[0]?.data);
      await expect
        .poll(ask, { timeout: 30_000 })
        .toBe(address)
        .finally(() => asker.close());
    },

    close() {
      onPhones('link delete wlan0');
      holder.kill();
    },
  };
}
