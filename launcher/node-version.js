/** What a user is told whose Node is too old. */
export const NODE_ADVICE = `Field Harvest needs Node 24.7 or later, from https://nodejs.org. This is ${process.version}.`;

/**
 * Node 24.7 is the first with argon2.
 * @param {string} version
 */
export function isRecentNode(version) {
  const [major = 0, minor = 0] = version.split('.').map(Number);
  return major > 24 || (major === 24 && minor >= 7);
}
