import { getZurichDate } from '../../../src/utils/dates/zurichTime';
import { DEFAULT_CLOCK_HOUR } from '../../shared/getClockInstant';
import { jobNames } from '../../shared/jobNames';
import { ControlForm } from './ControlForm';

const timeFormat = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'full',
  timeStyle: 'short',
  timeZone: 'Europe/Zurich',
});

export function ClockSection({ now }: { now: Date }) {
  return (
    <section>
      <h2>Clock in Zurich</h2>
      <strong>{timeFormat.format(now)}</strong>
      <div className="row">
        {[1, 7, 14, 30].map((dayCount) => (
          <ControlForm
            key={dayCount}
            path="stack.advanceClock"
            args={[dayCount]}
            label={dayCount === 1 ? '+1 day' : `+${dayCount} days`}
          />
        ))}
      </div>
      <ControlForm path="stack.setClock" label="Set clock">
        <label>
          Date <input name="argument" type="date" defaultValue={getZurichDate(now)} required />
        </label>
        <label>
          Hour
          <input
            name="argument"
            type="number"
            min={0}
            max={23}
            defaultValue={DEFAULT_CLOCK_HOUR}
            required
          />
        </label>
      </ControlForm>
      <p>
        Hand a paid letter over first: one that waits two working days is cancelled and refunded.
      </p>
      <h2>Run a scheduled job</h2>
      <div className="row">
        {jobNames.map((name) => (
          <ControlForm key={name} path="stack.runJob" args={[name]} label={name} />
        ))}
      </div>
    </section>
  );
}
