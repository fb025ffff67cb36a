import { formatRate } from '../../../src/utils/format/formatNumbers';
import { cpiFailureModes, rateFailureModes } from '../../fakes/officialData/failureModes';
import type { Fakes } from '../startFakes';
import { ControlForm } from './ControlForm';

interface FailureSelectProps {
  label: string;
  modes: readonly string[];
  currentMode: string | null;
}

function FailureSelect({ label, modes, currentMode }: FailureSelectProps) {
  return (
    <label>
      {label}
      <select name="argument" defaultValue={currentMode ?? 'null'}>
        <option value="null">none</option>
        {modes.map((mode) => (
          <option key={mode}>{mode}</option>
        ))}
      </select>
    </label>
  );
}

export function OfficialDataSection({ officialData }: Pick<Fakes, 'officialData'>) {
  const state = officialData.getState();
  return (
    <section>
      <h2>Reference rate (BWO)</h2>
      <strong>
        {formatRate(state.rateBasisPoints)} from {state.validFrom}
      </strong>
      <ControlForm path="stack.publishLowerRate" label="Publish a lower rate" isPrimary />
      <ControlForm path="officialData.setRateFailure" label="Apply">
        <FailureSelect
          label="BWO failure"
          modes={rateFailureModes}
          currentMode={state.rateFailureMode}
        />
      </ControlForm>
      <h2>Consumer price index (BFS)</h2>
      <strong>Published up to {state.newestCpiMonth}</strong>
      <ControlForm path="stack.publishCpiMonth" label="Publish the next month" isPrimary />
      <ControlForm path="officialData.setCpiFailure" label="Apply">
        <FailureSelect
          label="BFS failure"
          modes={cpiFailureModes}
          currentMode={state.cpiFailureMode}
        />
      </ControlForm>
    </section>
  );
}
