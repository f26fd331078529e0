// Loaded before the built server, which has no way of its own to change its time.
const realNow = Date.now;
let shift = Number(process.env.CLOCK_SHIFT);
Date.now = () => realNow() + shift;

process.on('message', (newShift) => {
  shift = newShift;
  process.send('shifted');
});
process.channel.unref();
