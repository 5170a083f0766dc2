// Loaded into the server's process before its code, so that a test can move its time.
const RealDate = Date;
let shiftMs = Number(process.env.CLOCK_SHIFT_MS);
const now = () => RealDate.now() + shiftMs;

globalThis.Date = new Proxy(RealDate, {
  construct: (target, parts, subclass) =>
    Reflect.construct(target, parts.length > 0 ? parts : [now()], subclass),
  get: (target, key) => (key === 'now' ? now : Reflect.get(target, key)),
});

process.on('message', (asked) => {
  shiftMs = asked;
  process.send('moved');
});
process.channel.unref();
