/** A missing program or a busy port. The message is one line and is printed without a stack. */
export class PrerequisiteError extends Error {
  override readonly name = 'PrerequisiteError';
}
