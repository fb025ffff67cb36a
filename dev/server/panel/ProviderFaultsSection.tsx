import type { PingenBehaviour } from '../../fakes/pingen/createPingenOrganisation';
import type { Fakes } from '../startFakes';
import { ControlForm } from './ControlForm';

const behaviourLabels: Record<keyof PingenBehaviour, string> = {
  isAddressRejected: 'Reject addresses',
  isValidationPaused: 'Pause validation',
  isOutOfCredit: 'Out of credit',
  isCancellationPaused: 'Pause cancellation',
  isSendRefused: 'Refuse to send',
};

export function ProviderFaultsSection({ pingen }: Pick<Fakes, 'pingen'>) {
  const behaviour = pingen.getBehaviour();
  const names = Object.keys(behaviourLabels) as (keyof PingenBehaviour)[];
  return (
    <section className="wide">
      <h2>Faults of the postal partner</h2>
      <div className="row">
        {names.map((name) => (
          <ControlForm
            key={name}
            path="pingen.setBehaviour"
            args={[{ [name]: !behaviour[name] }]}
            label={`${behaviourLabels[name]}: ${behaviour[name] ? 'on' : 'off'}`}
            isPrimary={behaviour[name]}
          />
        ))}
      </div>
    </section>
  );
}
