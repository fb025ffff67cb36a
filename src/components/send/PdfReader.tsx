import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { createStylesHook } from '../../theme/createStylesHook';
import { spacing } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { languageNames } from '../../utils/language';
import type { LetterContent } from '../../utils/letters/LetterContent';
import { Chip } from '../form/Chip';
import { Header } from '../layout/Header';
import { ScreenFrame } from '../layout/ScreenFrame';
import { LetterText } from '../letters/LetterText';
import { usePlatformViews } from '../platform/PlatformViews';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { StatusView } from '../ui/StatusView';

interface PdfReaderProps {
  title: string;
  pdf: { uri: string | undefined; isError: boolean; retryLoading: () => void };
  /** Explains what an unreadable PDF means for the tenant. */
  errorText: string;
  translation?: LetterContent | null;
  footer?: ReactNode;
  onBack: () => void;
}

/** A whole screen that shows a PDF with zoom, and its translation if there is one. */
export function PdfReader({
  title,
  translation,
  footer,
  onBack,
  ...documentProps
}: PdfReaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isTranslationShown, setIsTranslationShown] = useState(false);
  return (
    <ScreenFrame header={<Header title={title} onBack={onBack} />} footer={footer}>
      {translation && (
        <View role="radiogroup" aria-label={t('send.pdf.version')} style={styles.tabs}>
          <Chip
            role="radio"
            label={t('send.pdf.original')}
            isSelected={!isTranslationShown}
            onPress={() => setIsTranslationShown(false)}
            style={styles.tab}
          />
          <Chip
            role="radio"
            label={t('send.pdf.translation', { language: languageNames[translation.language] })}
            isSelected={isTranslationShown}
            onPress={() => setIsTranslationShown(true)}
            style={styles.tab}
          />
        </View>
      )}
      {translation && isTranslationShown ? (
        <ScrollView contentContainerStyle={styles.scrollContent}>
          <Notice tone="accent" text={t('send.pdf.translationNote')} />
          <LetterText content={translation} />
        </ScrollView>
      ) : (
        <PdfDocument title={title} {...documentProps} />
      )}
    </ScreenFrame>
  );
}

function PdfDocument({
  title,
  pdf,
  errorText,
}: Pick<PdfReaderProps, 'title' | 'pdf' | 'errorText'>) {
  const { t } = useTranslation();
  const { PdfView } = usePlatformViews();
  const colors = useColors();
  const styles = useStyles();
  const [failedUri, setFailedUri] = useState<string>();

  if (pdf.isError || (pdf.uri && pdf.uri === failedUri)) {
    return (
      <ScrollView contentContainerStyle={styles.scrollContent}>
        <StatusView icon={FileX} tone="error" title={t('send.pdf.failedTitle')} text={errorText}>
          <Button variant="secondary" label={t('common.retry')} onPress={pdf.retryLoading} />
        </StatusView>
      </ScrollView>
    );
  }
  return (
    <View style={styles.document}>
      {pdf.uri ? (
        <PdfView
          uri={pdf.uri}
          variant="document"
          accessibilityLabel={title}
          onError={() => setFailedUri(pdf.uri)}
        />
      ) : (
        <ActivityIndicator
          accessible
          accessibilityLabel={t('send.pdf.loading')}
          size="large"
          color={colors.accent}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    paddingHorizontal: spacing.screenMargin,
    paddingTop: 4,
    paddingBottom: 12,
  },
  tab: { flexGrow: 1, paddingHorizontal: 8 },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.cardGap,
    paddingHorizontal: spacing.screenMargin,
    paddingBottom: 48,
  },
  document: { flex: 1, justifyContent: 'center', backgroundColor: colors.divider },
}));
