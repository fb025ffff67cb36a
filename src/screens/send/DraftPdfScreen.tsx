import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PdfReader } from '../../components/send/PdfReader';
import { useToday } from '../../hooks/app/useToday';
import { useLetterContent } from '../../hooks/send/useLetterContent';
import { useDraftPdf } from '../../hooks/send/usePdf';
import { withCase, type CaseScreenProps } from '../../navigation/withCase';

/** The unpaid letter, to read but not to share. */
function DraftPdf({ rentCase, route, navigation }: CaseScreenProps<'DraftPdf'>) {
  const { t } = useTranslation();
  const { letterKind: kind, isRegistered } = route.params;
  // Fixed while open: after midnight or a postal event the letter may no longer be buildable.
  const [source] = useState({ rentCase, kind, letterDate: useToday(), isRegistered });
  const { content, translation } = useLetterContent(source);
  return (
    <PdfReader
      title={t(`common.letterKinds.${kind}`)}
      pdf={useDraftPdf(rentCase.id, content)}
      errorText={t('send.problems.deviceFailure.text')}
      translation={translation}
      onBack={navigation.goBack}
    />
  );
}

export const DraftPdfScreen = withCase(DraftPdf);
