import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SignatureDrawing } from '../../utils/signature/strokes';
import { ErrorSummary } from '../form/ErrorSummary';
import { Screen, type ScreenScrollView } from '../layout/Screen';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { SignedCard, UnsignedCard } from './SignatureCard';

interface SigningFormProps {
  header: ReactNode;
  title: string;
  introduction: string;
  /** Shown above the signers. */
  notice?: ReactNode;
  /** Shown below the signers. */
  note: string;
  names: readonly string[];
  /** One entry per index of `names`. */
  signatures: readonly (SignatureDrawing | null)[];
  /** Null clears the signature at `index`. */
  onChange: (index: number, drawing: SignatureDrawing | null) => void;
  /** Called for Next, once everyone has signed. */
  onComplete: () => void;
}

/** A whole screen with one card per signer: the accepted signature, or a canvas. */
export function SigningForm(props: SigningFormProps) {
  const { notice, note, names, signatures, onChange, onComplete, ...screenProps } = props;
  const { t } = useTranslation();
  const [submitCount, setSubmitCount] = useState(0);
  const [isDrawing, setIsDrawing] = useState(false);
  const scrollViewRef = useRef<ScreenScrollView>(null);
  const missingNames = names.filter((_name, index) => !signatures[index]);
  const describeMissing = (name: string) => t('send.signatures.missing', { name });
  const errors = missingNames.map((name) => ({ message: describeMissing(name) }));

  function submitSignatures() {
    setSubmitCount(missingNames.length > 0 ? submitCount + 1 : 0);
    if (missingNames.length === 0) onComplete();
  }

  function renderCard(name: string, index: number) {
    const drawing = signatures[index];
    if (drawing) {
      const onClear = () => onChange(index, null);
      return <SignedCard key={index} name={name} drawing={drawing} onClear={onClear} />;
    }
    const position = { number: index + 1, total: names.length };
    return (
      <UnsignedCard
        key={index}
        name={name}
        positionLabel={names.length > 1 ? t('send.signatures.position', position) : null}
        error={submitCount > 0 ? describeMissing(name) : undefined}
        onAccept={(acceptedDrawing) => onChange(index, acceptedDrawing)}
        onDrawingChange={setIsDrawing}
        testID={`signatureCanvas-${index}`}
      />
    );
  }

  return (
    <Screen
      {...screenProps}
      footer={<Button label={t('common.next')} onPress={submitSignatures} />}
      isScrollEnabled={!isDrawing}
      scrollViewRef={scrollViewRef}
    >
      <ErrorSummary
        errors={submitCount > 0 ? errors : []}
        submitCount={submitCount}
        scrollViewRef={scrollViewRef}
      />
      {notice}
      {names.map(renderCard)}
      <AppText variant="secondary" color="textSecondary">
        {note}
      </AppText>
    </Screen>
  );
}
