import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line } from 'react-native-svg';
import { useStore } from 'zustand';
import { createStylesHook } from '../../theme/createStylesHook';
import { radii } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { AppText } from '../ui/AppText';
import type { StrokeRecorder } from './createStrokeRecorder';
import { Ink } from './Ink';

const CANVAS_HEIGHT = 190;
const BASELINE_Y = 146;

interface SignatureCanvasProps {
  name: string;
  recorder: StrokeRecorder;
  isInvalid: boolean;
  /** Must keep its identity between renders, or the stroke in progress is interrupted. */
  onDrawingChange: (isDrawing: boolean) => void;
  testID: string;
}

export function SignatureCanvas({
  name,
  recorder,
  isInvalid,
  onDrawingChange,
  testID,
}: SignatureCanvasProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(testID)
        .runOnJS(true)
        .minDistance(0)
        .maxPointers(1)
        .onBegin(({ x, y }) => {
          recorder.startStroke({ x, y });
          onDrawingChange(true);
        })
        .onUpdate(({ x, y }) => recorder.extendStroke({ x, y }))
        .onFinalize(() => {
          recorder.endStroke();
          onDrawingChange(false);
        }),
    [onDrawingChange, recorder, testID],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        role="img"
        aria-label={t('send.signatures.canvasLabel', { name })}
        accessibilityHint={t('send.signatures.canvasHint')}
        testID={testID}
        style={[styles.canvas, isInvalid && styles.invalidCanvas]}
      >
        <View style={styles.baseline}>
          <Svg width="100%" height={2}>
            <Line x2="100%" y1={1} y2={1} stroke={colors.inputBorder} strokeDasharray="3 3" />
          </Svg>
          <AppText variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.2}>
            {t('send.signatures.signAboveLine')}
          </AppText>
        </View>
        <FinishedInk recorder={recorder} />
        <ActiveInk recorder={recorder} />
      </View>
    </GestureDetector>
  );
}

// Two layers, because a native SVG view repaints all of its paths when one changes.

function FinishedInk({ recorder }: { recorder: StrokeRecorder }) {
  const chunks = useStore(recorder.ink, (ink) => ink.finishedChunks);
  return (
    <Svg width="100%" height="100%" style={layerStyles.layer}>
      {chunks.map((chunk, index) => (
        <Ink key={index} path={chunk} />
      ))}
    </Svg>
  );
}

function ActiveInk({ recorder }: { recorder: StrokeRecorder }) {
  const chunk = useStore(recorder.ink, (ink) => ink.activeChunk);
  return (
    <Svg width="100%" height="100%" style={layerStyles.layer}>
      {chunk ? <Ink path={chunk} /> : null}
    </Svg>
  );
}

const layerStyles = StyleSheet.create({ layer: { position: 'absolute', pointerEvents: 'none' } });

const useStyles = createStylesHook((colors) => ({
  canvas: {
    height: CANVAS_HEIGHT,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radii.input,
    overflow: 'hidden',
  },
  invalidCanvas: { borderColor: colors.error },
  baseline: {
    position: 'absolute',
    top: BASELINE_Y,
    left: 20,
    right: 20,
    gap: 6,
    pointerEvents: 'none',
  },
}));
