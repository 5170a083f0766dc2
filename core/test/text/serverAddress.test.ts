import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isHomeNetworkHost, parseServerAddress } from '../../src';
import { forAll } from '../samples';

test.each([
  'https://bizim.example',
  'bizim.example',
  ' Bizim.Example/ ',
  'BİZİM.EXAMPLE',
  'BİZİM.EXAMPLE'.normalize('NFD'),
  'bızım.example',
  'bizim. example',
  'bizim,example',
  'bizim.example.',
  'bizim.example:443',
  '\u200ebizim.example\u00a0',
  'Https://bizim.example/pano?x=1',
  'https:/bizim.example',
  'https//bizim.example',
  'https: //bizim.example',
  'Aile Panosu’nda ailemize katılır mısın?\r\nDavet kodu: FAMILY-ABCD2345\r\nhttps://bizim.example/katil#FAMILY-ABCD2345',
  'Katılır mısın? Davet kodu: FAMILY-ABCD2345 https://bizim.example/katil#FAMILY-ABCD2345',
])('%j is the address', (typed) => {
  expect(parseServerAddress(typed)).toBe('https://bizim.example');
});

test.each([
  ['Aile-panosu.local', 'https://aile-panosu.local:8443'],
  ['192,168,1,20', 'https://192.168.1.20:8443'],
  ['192.168.1.20 : 9000', 'https://192.168.1.20:9000'],
  ['https://aile-panosu.local', 'https://aile-panosu.local:8443'],
  ['https://nas.local', 'https://nas.local'],
  ['http://192.168.1.20:3001/', 'http://192.168.1.20:3001'],
  ['[::1]:8443', 'https://[::1]:8443'],
  ['httpsepeti.example', 'https://httpsepeti.example'],
])('%j is %s', (typed, address) => {
  expect(parseServerAddress(typed)).toBe(address);
});

test.each([
  '',
  'https://',
  'bizim pano',
  'ayse@example.com',
  'https://bizim.example@baska.example',
  'https://bizim.example\\@baska.example',
  'ftp://bizim.example',
  'çiçek.example',
  'bizim..example',
  'bizim.example:0',
  'bizim.example:70000',
  'a.'.repeat(200),
])('%j is no address', (typed) => {
  expect(parseServerAddress(typed)).toBeNull();
});

test('an address names the origin that a browser would call, and is read again as itself', () => {
  forAll(fc.webUrl({ authoritySettings: { withPort: true } }), (url) => {
    const { origin, port } = new URL(url);
    fc.pre(port !== '0');
    expect([parseServerAddress(url), parseServerAddress(origin)]).toEqual([origin, origin]);
  });
});

test('only .local names and private addresses are of a home network', () => {
  const atHome = ['aile-panosu.local', '10.0.0.7', '172.31.0.1', '192.168.1.20'];
  const elsewhere = ['local.example', '172.32.0.1', '10.0.0.7.example', '127.0.0.1'];
  expect([...atHome, ...elsewhere].filter(isHomeNetworkHost)).toEqual(atHome);
});
