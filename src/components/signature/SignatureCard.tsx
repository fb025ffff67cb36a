import Check from 'lucide-react-native/icons/check';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import {
  convertStrokes,
  type DrawingProblem,
  type SignatureDrawing,
} from '../../utils/signature/strokes';
import { FieldError } from '../form/Field';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { LinkButton } from '../ui/LinkButton';
import { createStrokeRecorder } from './createStrokeRecorder';
import { Ink } from './Ink';
import { SignatureCanvas } from './SignatureCanvas';

const PREVIEW_HEIGHT = 56;

function CardHeading({ name, children }: { name: string; children: ReactNode }) {
  return (
    <View style={styles.heading}>
      <AppText weight="semibold" style={styles.name}>
        {name}
      </AppText>
      {children}
    </View>
  );
}

interface SignedCardProps {
  name: string;
  drawing: SignatureDrawing;
  onClear: () => void;
}

export function SignedCard({ name, drawing, onClear }: SignedCardProps) {
  const { t } = useTranslation();
  return (
    <Card gap={8}>
      <CardHeading name={name}>
        <Badge tone="success" icon={Check} label={t('send.signatures.signed')} />
      </CardHeading>
      <View style={styles.heading}>
        <View aria-hidden style={styles.name}>
          <Svg
            width="100%"
            height={PREVIEW_HEIGHT}
            viewBox={`0 0 ${drawing.width} ${drawing.height}`}
            preserveAspectRatio="xMinYMid meet"
          >
            <Ink path={drawing.path} />
          </Svg>
        </View>
        <LinkButton
          variant="secondary"
          label={t('send.signatures.signAgain')}
          accessibilityLabel={`${t('send.signatures.signAgain')}: ${name}`}
          onPress={onClear}
        />
      </View>
    </Card>
  );
}

interface UnsignedCardProps {
  name: string;
  /** Such as "2 of 2". */
  positionLabel: string | null;
  error: string | undefined;
  onAccept: (drawing: SignatureDrawing) => void;
  onDrawingChange: (isDrawing: boolean) => void;
  testID: string;
}

export function UnsignedCard(props: UnsignedCardProps) {
  const { name, positionLabel, onAccept, onDrawingChange, testID } = props;
  const { t } = useTranslation();
  const [recorder] = useState(createStrokeRecorder);
  const [problem, setProblem] = useState<DrawingProblem | null>(null);
  const error = problem ? t(`send.signatures.problems.${problem}`) : props.error;

  const handleDrawingChange = useCallback(
    (isDrawing: boolean) => {
      setProblem(null);
      onDrawingChange(isDrawing);
    },
    [onDrawingChange],
  );

  function clearDrawing() {
    recorder.clearStrokes();
    setProblem(null);
  }

  function acceptDrawing() {
    const result = convertStrokes(recorder.getStrokes());
    if (result.kind === 'valid') onAccept(result.drawing);
    else setProblem(result.problem);
  }

  return (
    <Card>
      <CardHeading name={name}>
        <AppText variant="secondary" color="textSecondary">
          {positionLabel}
        </AppText>
      </CardHeading>
      <SignatureCanvas
        name={name}
        recorder={recorder}
        isInvalid={Boolean(error)}
        onDrawingChange={handleDrawingChange}
        testID={testID}
      />
      {error ? <FieldError text={error} /> : null}
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          label={t('send.signatures.clear')}
          onPress={clearDrawing}
          style={styles.button}
        />
        <Button
          variant="secondary"
          label={t('send.signatures.accept')}
          onPress={acceptDrawing}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  name: { flexGrow: 1, flexBasis: 120 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  button: { flexGrow: 1, minWidth: '45%' },
});
