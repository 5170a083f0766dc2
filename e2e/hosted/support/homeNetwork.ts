import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect } from '@playwright/test';
import multicastDns from 'multicast-dns';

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

    /** Asks the network for a `.local` name, as a phone does. */
    async expectToAnswer(name, address) {
      const asker = multicastDns({ interface: phoneAddress, bind: '0.0.0.0' });
      let heard;
      asker.on('response', ({ answers }) => {
        heard =
          answers.find((it) => it.name === name && it.type === 'A' && it.ttl > 0)?.data ?? heard;
      });
      const ask = () => (asker.query(name, 'A'), heard);
      await expect
        .poll(ask, { timeout: 30_000 })
        .toBe(address)
        .finally(() => asker.destroy());
    },

    close() {
      onPhones('link delete wlan0');
      holder.kill();
    },
  };
}
