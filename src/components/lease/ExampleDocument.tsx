import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useFormat } from '../../locales/useFormat';
import { createStylesHook } from '../../theme/createStylesHook';
import { radii } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { AppText } from '../ui/AppText';
import { NumberMarker } from './NumberMarker';

export const documentKinds = ['notice', 'lease'] as const;
export type DocumentKind = (typeof documentKinds)[number];

/** The marked values, in the order of their numbers. */
export const markedValues = ['netRent', 'startDate', 'rate', 'cpi', 'noticeDate'] as const;

interface PaperRowProps {
  label: string;
  value: string;
  previousValue?: string;
  mark?: (typeof markedValues)[number];
}

/** A drawing of a lease or an increase notice. Like any picture, it ignores the text size. */
export function ExampleDocument({ kind }: { kind: DocumentKind }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormat();
  const styles = useStyles();
  const colors = useColors();
  const isNotice = kind === 'notice';
  const renderLines = (widths: DimensionValue[]) => (
    <View style={styles.lines}>
      {widths.map((width, index) => (
        <View key={index} style={[styles.line, { width }]} />
      ))}
    </View>
  );
  const renderRow = ({ previousValue, ...row }: PaperRowProps) => (
    <PaperRow {...row} previousValue={isNotice ? previousValue : undefined} />
  );
  return (
    <View
      accessible
      role="img"
      aria-label={t('wizard.help.drawingLabel', { document: t(`wizard.help.documents.${kind}`) })}
      style={styles.frame}
    >
      <View style={styles.paper}>
        <AppText variant="secondary" weight="bold" maxFontSizeMultiplier={1}>
          {t(`wizard.help.paper.${kind}Title`)}
        </AppText>
        {renderLines(['46%', '32%'])}
        {renderRow({
          label: t('wizard.help.paper.netRent'),
          previousValue: '2’028',
          value: '2’150',
          mark: 'netRent',
        })}
        {renderRow({ label: t('wizard.help.paper.utilities'), value: '220' })}
        {renderRow({ label: t('wizard.help.paper.total'), value: '2’370' })}
        {renderRow({
          label: t(isNotice ? 'wizard.help.paper.effective' : 'wizard.help.paper.start'),
          value: '01.07.2024',
          mark: 'startDate',
        })}
        {renderLines(['100%', '72%'])}
        <AppText variant="caption" weight="bold" maxFontSizeMultiplier={1}>
          {t(isNotice ? 'wizard.help.paper.reasons' : 'wizard.help.paper.basis')}
        </AppText>
        {renderRow({
          label: t('wizard.help.paper.rate'),
          previousValue: '1.25\u00a0%',
          value: '1.75\u00a0%',
          mark: 'rate',
        })}
        {renderRow({
          label: t('wizard.help.paper.cpi'),
          value: formatMonth('2024-02', 'medium'),
          mark: 'cpi',
        })}
        {renderLines(['100%', '54%'])}
        {renderRow({ label: t('wizard.help.paper.date'), value: '12.03.2024', mark: 'noticeDate' })}
        <Svg width={96} height={26} viewBox="0 0 96 26">
          <Path
            d="M3 22Q9 1 14 5T17 21Q24 4 29 9T33 20Q39 10 43 16T53 15T64 16T92 12"
            fill="none"
            stroke={colors.textSecondary}
            strokeWidth={1.4}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </View>
  );
}

function PaperRow({ label, value, previousValue, mark }: PaperRowProps) {
  const styles = useStyles();
  const textProps = { variant: 'caption', maxFontSizeMultiplier: 1, isTabular: true } as const;
  return (
    <View style={styles.row}>
      <AppText {...textProps} color={mark ? 'text' : 'textSecondary'} style={styles.label}>
        {label}
      </AppText>
      {previousValue ? (
        <AppText {...textProps} color="textSecondary">
          {`${previousValue} →`}
        </AppText>
      ) : null}
      <View style={[styles.value, mark && styles.markedValue]}>
        <AppText {...textProps} weight={mark && 'bold'} color={mark ? 'accent' : 'textSecondary'}>
          {value}
        </AppText>
      </View>
      {mark && (
        <View style={styles.marker}>
          <NumberMarker number={markedValues.indexOf(mark) + 1} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { padding: 16, borderRadius: radii.card, backgroundColor: colors.accentTint },
  paper: {
    gap: 3,
    padding: 14,
    paddingRight: 16,
    borderRadius: 6,
    backgroundColor: colors.surface,
  },
  lines: { gap: 5, paddingVertical: 5 },
  line: { height: 4, borderRadius: 2, backgroundColor: colors.divider },
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  label: { flex: 1 },
  value: { paddingHorizontal: 6, paddingVertical: 1 },
  markedValue: { paddingVertical: 3, borderRadius: 6, backgroundColor: colors.accentTint },
  marker: { position: 'absolute', right: -27 },
}));
