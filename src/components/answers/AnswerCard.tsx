import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../locales/useFormat';
import type { Answer } from '../../utils/case/answerSchema';
import { isAnswerAccepted } from '../../utils/case/caseDeadlines';
import { formatChf } from '../../utils/format/formatNumbers';
import { AppText } from '../ui/AppText';
import { RowCard } from '../ui/Card';
import { SummaryRow } from '../ui/SummaryRow';

interface AnswerCardProps {
  answer: Answer;
  onChangeAnswer: () => void;
  onChangeOffer: () => void;
}

/** The recorded answer, with its reason explained while the tenant can still contest it. */
export function AnswerCard({ answer, onChangeAnswer, onChangeOffer }: AnswerCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return (
    <RowCard>
      <SummaryRow
        label={t('cases.detail.answerOf', { date: formatDate(answer.receivedDate) })}
        value={t(`cases.answer.kinds.${answer.kind}.label`)}
        onChange={onChangeAnswer}
      />
      {answer.kind === 'partial' && answer.offer && (
        <SummaryRow
          label={t(answer.isOfferAccepted ? 'cases.detail.acceptedOffer' : 'cases.detail.offer')}
          value={t('cases.detail.offerSummary', {
            rent: formatChf(answer.offer.newRentCents),
            date: formatDate(answer.offer.startDate, 'medium'),
          })}
          onChange={onChangeOffer}
        />
      )}
      {answer.kind !== 'accepted' && !isAnswerAccepted(answer) && (
        <View accessible style={styles.reason}>
          <AppText weight="semibold">
            {t('cases.detail.reasonGiven', {
              reason: t(`cases.answer.reasons.${answer.reason}.label`),
            })}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {t(`cases.answer.reasons.${answer.reason}.explanation`)}
          </AppText>
        </View>
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({ reason: { paddingVertical: 12 } });
