import type { Controls } from '../../../dev/server/createControls';
import { devServerUrl } from '../../support/testServers';

/** `Group` as seen over HTTP: arguments and results are JSON, and every method is asynchronous. */
type RemoteControls<Group> = {
  [Name in keyof Group]: Group[Name] extends (...args: infer Args) => infer Result
    ? (...args: Args) => Promise<Awaited<Result>>
    : never;
};

async function callControl(path: string, args: unknown[]): Promise<unknown> {
  const response = await fetch(`${devServerUrl}/control/${path}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    // JSON would turn an omitted optional argument into null.
    body: JSON.stringify(args.slice(0, args.findLastIndex((value) => value !== undefined) + 1)),
  });
  const { result, error } = (await response.json()) as { result?: unknown; error?: string };
  if (!response.ok) throw new Error(`${path} failed: ${error}`);
  return result;
}

/** Returns a client for one group of the dev server's controls. */
export function createControlClient<Name extends keyof Controls>(groupName: Name) {
  return new Proxy({} as RemoteControls<Controls[Name]>, {
    get:
      (_target, methodName: string) =>
      (...args: unknown[]) =>
        callControl(`${groupName}.${methodName}`, args),
  });
}
