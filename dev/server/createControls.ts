import * as v from 'valibot';
import { addDaysToDate, isoDateSchema, type IsoDate } from '../../src/utils/dates/isoDate';
import { getZurichDate } from '../../src/utils/dates/zurichTime';
import { getClockInstant } from '../shared/getClockInstant';
import type { JobName } from '../shared/jobNames';
import {
  getFunctionsUrl,
  getProjectId,
  getServiceUrl,
  type StackAddress,
} from '../shared/stackAddresses';
import type { DevClock } from './devClock';
import type { Fakes } from './startFakes';

async function sendRequest(method: string, url: string): Promise<void> {
  const response = await fetch(url, { method });
  if (!response.ok) throw new Error(`${method} ${url} answered with status=${response.status}`);
}

export type Controls = ReturnType<typeof createControls>;

/** Everything that the control panel and the end-to-end tests can do to a stack. */
export function createControls(address: StackAddress, clock: DevClock, fakes: Fakes) {
  const databaseUrl = `${getServiceUrl(address, 'firestore')}/emulator/v1/projects/${getProjectId(address)}/databases/(default)/documents`;

  const runJob = (name: JobName) =>
    sendRequest('POST', `${getFunctionsUrl(address)}/runJob?name=${name}`);

  /** Also refreshes the official data, as the daily job would have on the skipped days. */
  async function setClock(date: IsoDate, hour?: number) {
    clock.setNow(getClockInstant(v.parse(isoDateSchema, date), hour));
    await runJob('refreshOfficialData');
  }

  const stack = {
    runJob,
    setClock,
    advanceClock: (dayCount: number) =>
      setClock(addDaysToDate(getZurichDate(clock.getNow()), dayCount)),
    async publishLowerRate() {
      fakes.officialData.publishLowerRate();
      await runJob('refreshOfficialData');
    },
    async publishCpiMonth() {
      fakes.officialData.publishCpiMonth();
      await runJob('refreshOfficialData');
    },
    getCounts: () => ({
      ...fakes.stripe.getCounts(),
      ...fakes.pingen.getCounts(),
      pushCount: fakes.push.getPushes().length,
    }),
    /** Empties the database and the fakes. Without `date`, the clock returns to the real time. */
    async reset(date?: IsoDate) {
      await sendRequest('DELETE', databaseUrl);
      for (const fake of Object.values(fakes)) fake.reset();
      clock.setNow(date ? getClockInstant(date) : new Date());
    },
  };

  return { stack, ...fakes };
}
