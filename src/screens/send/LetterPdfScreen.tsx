import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PdfReader } from '../../components/send/PdfReader';
import { Button } from '../../components/ui/Button';
import { PDF_MIME_TYPE, useStoredPdf } from '../../hooks/send/usePdf';
import { useShareFile } from '../../hooks/send/useShareFile';
import { useFormat } from '../../locales/useFormat';
import { withCase, type CaseScreenProps } from '../../navigation/withCase';
import type { RentCase } from '../../utils/case/caseSchema';
import type { Letter } from '../../utils/case/letterSchema';
import type { Language } from '../../utils/language';
import { buildCaseLetter } from '../../utils/letters/buildCaseLetter';

/** Only a request freezes everything that it prints, so only it can be rebuilt in translation. */
function buildTranslation(rentCase: RentCase, letter: Letter, language: Language) {
  const { signedTerms, kind, letterDate, isRegistered } = letter;
  if (!signedTerms || signedTerms.parties.letterLanguage === language) return null;
  const frozenCase = { ...rentCase, signedTerms };
  return buildCaseLetter({ rentCase: frozenCase, kind, letterDate, isRegistered, language });
}

/** A purchased letter, exactly as it was handed to the partner. */
function LetterPdf({ rentCase, route, navigation }: CaseScreenProps<'LetterPdf'>) {
  const letter = rentCase.letters.find(
    ({ idempotencyKey }) => idempotencyKey === route.params.idempotencyKey,
  );
  return letter && <StoredLetter rentCase={rentCase} letter={letter} onBack={navigation.goBack} />;
}

interface StoredLetterProps {
  rentCase: RentCase;
  letter: Letter;
  onBack: () => void;
}

function StoredLetter({ rentCase, letter, onBack }: StoredLetterProps) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { shareFile, printPdf } = useShareFile();
  const pdf = useStoredPdf(rentCase.id, letter.pdfFileName);
  const fileName = `${t(`send.pdf.fileNames.${letter.kind}`)}-${letter.letterDate}.pdf`;
  const file = pdf.bytes && { fileName, mimeType: PDF_MIME_TYPE, bytes: pdf.bytes };
  return (
    <PdfReader
      title={t(`common.letterKinds.${letter.kind}`)}
      pdf={pdf}
      errorText={t('send.pdf.missingText')}
      translation={buildTranslation(rentCase, letter, language)}
      onBack={onBack}
      footer={
        file && (
          <View style={styles.buttons}>
            <Button
              variant="secondary"
              icon={Printer}
              label={t('send.pdf.print')}
              onPress={() => void printPdf(file)}
              style={styles.button}
            />
            <Button
              icon={Share}
              label={t('send.pdf.share')}
              onPress={() => void shareFile(file)}
              style={styles.button}
            />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, minWidth: '45%' },
});

export const LetterPdfScreen = withCase(LetterPdf);
