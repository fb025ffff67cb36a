import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { officialDataFixture } from '../../shared/officialDataFixture';
import { createFakeBfs } from './createFakeBfs';
import { createFakeBwo } from './createFakeBwo';

interface FakeOfficialDataOptions {
  host?: string;
  /** 0 selects a free port. */
  port: number;
  getNow: () => Date;
}

/** Serves BWO and BFS at one `url`, in their wire formats, for the production adapters. */
export async function startFakeOfficialDataServer({
  host = '127.0.0.1',
  port,
  getNow,
}: FakeOfficialDataOptions) {
  const bwo = createFakeBwo(officialDataFixture.rateHistory, getNow);
  const bfs = createFakeBfs(officialDataFixture.cpiSeries, getNow);
  const server = express().use(bwo.router, bfs.router).listen(port, host);
  await once(server, 'listening');

  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    publishRate: bwo.publishRate,
    publishLowerRate: bwo.publishLowerRate,
    publishCpiMonth: bfs.publishMonth,
    setRateFailure: bwo.setFailureMode,
    setCpiFailure: bfs.setFailureMode,
    getState: () => ({ ...bwo.getState(), ...bfs.getState() }),
    reset() {
      bwo.reset();
      bfs.reset();
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
