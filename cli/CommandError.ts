/** A failure that the administrator can act on. The program prints its message and exits with 1. */
export class CommandError extends Error {
  override readonly name = 'CommandError';
}
