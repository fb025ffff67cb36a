import * as v from 'valibot';

/**
 * The form resolver stops a pipe at its first issue, which would hide the errors of checks across
 * fields until the next submit.
 */
export function reportAllIssues<Schema extends v.GenericSchema>(schema: Schema): Schema {
  return v.config(schema, { abortPipeEarly: false });
}
