import type { Controls } from '../createControls';
import { ClockSection } from './ClockSection';
import { ControlForm } from './ControlForm';
import { LettersSection } from './LettersSection';
import { OfficialDataSection } from './OfficialDataSection';
import { ProviderFaultsSection } from './ProviderFaultsSection';

interface ControlPanelProps {
  controls: Controls;
  now: Date;
  previewUrl: string;
  errorMessage: string | null;
}

function Counts({ stack }: Pick<Controls, 'stack'>) {
  const { chargeCount, mailingCount, refundCount, draftCount, pushCount } = stack.getCounts();
  const counts = {
    Charges: chargeCount,
    Mailings: mailingCount,
    Refunds: refundCount,
    Drafts: draftCount,
    Pushes: pushCount,
  };
  return (
    <dl className="wide">
      {Object.entries(counts).map(([label, count]) => (
        <div key={label}>
          <dt>{label}</dt>
          <dd>{count}</dd>
        </div>
      ))}
    </dl>
  );
}

export function ControlPanel({ controls, now, previewUrl, errorMessage }: ControlPanelProps) {
  return (
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Senkli control panel</title>
        <link rel="stylesheet" href="/panel/panel.css" />
      </head>
      <body>
        <header className="wide row">
          <h1>Senkli control panel</h1>
          <a href={previewUrl} target="preview">
            Open the app
          </a>
          <a href="/">Refresh</a>
          <ControlForm path="stack.reset" label="Reset server and fakes" />
        </header>
        {errorMessage && (
          <p role="alert" className="wide">
            {errorMessage}
          </p>
        )}
        <Counts stack={controls.stack} />
        <LettersSection pingen={controls.pingen} />
        <ClockSection now={now} />
        <OfficialDataSection officialData={controls.officialData} />
        <ProviderFaultsSection pingen={controls.pingen} />
      </body>
    </html>
  );
}
