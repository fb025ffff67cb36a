import { useTranslation } from 'react-i18next';
import type { SignatureDrawing } from '../../utils/signature/strokes';
import { SignedCard, UnsignedCard } from './SignatureCard';

interface SignatureListProps {
  names: readonly string[];
  /** One entry per index of `names`. */
  signatures: readonly (SignatureDrawing | null)[];
  /** Marks each missing signature as an error. */
  isMissingShown: boolean;
  /** Null clears the signature at `index`. */
  onChange: (index: number, drawing: SignatureDrawing | null) => void;
  /** A state setter, with which the screen stops scrolling during a stroke. */
  onDrawingChange: (isDrawing: boolean) => void;
}

/** One card per signer: the accepted signature, or a canvas. */
export function SignatureList({
  names,
  signatures,
  isMissingShown,
  onChange,
  onDrawingChange,
}: SignatureListProps) {
  const { t } = useTranslation();
  return names.map((name, index) => {
    const drawing = signatures[index];
    if (drawing) {
      return (
        <SignedCard
          key={index}
          name={name}
          drawing={drawing}
          onClear={() => onChange(index, null)}
        />
      );
    }
    const position = { number: index + 1, total: names.length };
    return (
      <UnsignedCard
        key={index}
        name={name}
        positionLabel={names.length > 1 ? t('send.signatures.position', position) : null}
        error={isMissingShown ? t('send.signatures.missing', { name }) : undefined}
        onAccept={(acceptedDrawing) => onChange(index, acceptedDrawing)}
        onDrawingChange={onDrawingChange}
        testID={`signatureCanvas-${index}`}
      />
    );
  });
}
