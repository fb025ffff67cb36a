/** Each process of a dev stack listens on the base port plus its offset. */
export const portOffsets = {
  browserMetro: 0,
  devServer: 1,
  functions: 2,
  firestore: 3,
  firestoreWebSocket: 4,
  emulatorHub: 5,
  emulatorLogging: 6,
  tasks: 7,
  eventarc: 8,
  stripe: 9,
  pingen: 10,
  officialData: 11,
  push: 12,
  phoneMetro: 13,
} as const;
export type StackService = keyof typeof portOffsets;

export interface StackAddress {
  host: string;
  basePort: number;
}

export function getPort({ basePort }: StackAddress, service: StackService): number {
  return basePort + portOffsets[service];
}

export function getServiceUrl(address: StackAddress, service: StackService): string {
  return `http://${address.host}:${getPort(address, service)}`;
}

/** The emulators treat a `demo-` project as offline. The port keeps parallel stacks apart. */
export function getProjectId({ basePort }: StackAddress): string {
  return `demo-senkli-${basePort}`;
}

export function getFunctionsUrl(address: StackAddress): string {
  return `${getServiceUrl(address, 'functions')}/${getProjectId(address)}/europe-west6`;
}

/** Returns the address of the stack whose `service` answers at `url`. */
export function parseStackAddress(url: string, service: StackService): StackAddress {
  const { hostname, port } = new URL(url);
  return { host: hostname, basePort: Number(port) - portOffsets[service] };
}
