// Plain JavaScript, as it also runs before anything is installed.

/**
 * Ends the process with a message unless this Node is in the range.
 * @param {string} range Such as "^20.19.0 || ^22.13.0".
 * @returns {void}
 */
export function requireNode(range) {
  const [major, minor = 0] = process.versions.node.split('.').map(Number);
  const lines = [...range.matchAll(/\^(\d+)\.(\d+)/g)].map((match) => ({
    line: Number(match[1]),
    from: Number(match[2]),
  }));
  if (lines.some(({ line, from }) => line === major && minor >= from)) return;
  const wanted = lines.map(({ line, from }) => (from > 0 ? `${line} (from ${line}.${from})` : line)).join(', ');
  console.error(`Tender Management does not run on Node ${process.versions.node}. Install one of these: ${wanted}.`);
  process.exit(1);
}
