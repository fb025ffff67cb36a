import type { LetterEventName } from '../../fakes/pingen/createPingenOrganisation';
import type { Fakes } from '../startFakes';
import { ControlForm } from './ControlForm';

type Letter = ReturnType<Fakes['pingen']['listLetters']>[number];

const eventLabels: Record<LetterEventName, string> = {
  creditAdded: 'Add credit',
  printing: 'Start printing',
  cancelled: 'Confirm cancellation',
  failed: 'Fail',
  handedOver: 'Hand over',
  delivered: 'Deliver',
  returned: 'Return',
};

function LetterRow({ letter }: { letter: Letter }) {
  const mailClass = letter.isRegistered ? 'Registered' : 'Priority';
  return (
    <li>
      <div>
        <b>{letter.recipient?.split('\n').join(', ') ?? letter.fileName}</b>
        <p>
          <span className="badge">{letter.status}</span>{' '}
          {[letter.isMailing && mailClass, letter.trackingNumber, letter.issue]
            .filter(Boolean)
            .join(' · ')}{' '}
          <a href={`/letters/${letter.id}.pdf`} target="_blank" rel="noreferrer">
            PDF
          </a>
        </p>
      </div>
      <div className="row">
        {letter.possibleEvents.map((name) => (
          <ControlForm
            key={name}
            path="pingen.emitLetterEvent"
            args={[letter.id, name]}
            label={eventLabels[name]}
            isPrimary={name === 'handedOver' || name === 'delivered'}
          />
        ))}
      </div>
    </li>
  );
}

export function LettersSection({ pingen }: Pick<Fakes, 'pingen'>) {
  const letters = pingen.listLetters().toReversed();
  return (
    <section className="wide">
      <h2>Letters at the postal partner</h2>
      {letters.length === 0 && <p>None yet. A letter appears here after Pay &amp; Send.</p>}
      <ul>
        {letters.map((letter) => (
          <LetterRow key={letter.id} letter={letter} />
        ))}
      </ul>
    </section>
  );
}
