import type { ReactNode } from 'react';
import type { Controls } from '../createControls';

type ControlPath = {
  [Group in keyof Controls]: `${Group}.${keyof Controls[Group] & string}`;
}[keyof Controls];

interface ControlFormProps {
  path: ControlPath;
  label: string;
  args?: unknown[];
  isPrimary?: boolean;
  /** Fields named `argument`, whose values follow `args`. */
  children?: ReactNode;
}

/** A button that calls the control at `path`. */
export function ControlForm({ path, label, args = [], isPrimary, children }: ControlFormProps) {
  return (
    <form method="post" action={`/panel/${path}`}>
      {args.map((value, index) => (
        <input key={index} type="hidden" name="argument" value={JSON.stringify(value)} />
      ))}
      {children}
      <button className={isPrimary ? 'primary' : undefined}>{label}</button>
    </form>
  );
}
