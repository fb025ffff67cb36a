import Gavel from 'lucide-react-native/icons/gavel';
import Printer from 'lucide-react-native/icons/printer';
import { useTranslation } from 'react-i18next';
import { PostedDateField } from '../../components/conciliation/PostedDateField';
import { DateField } from '../../components/form/DateField';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card, RowCard } from '../../components/ui/Card';
import { LinkButton } from '../../components/ui/LinkButton';
import { ListRow } from '../../components/ui/ListRow';
import { useToday } from '../../hooks/app/useToday';
import { useChangeConciliation } from '../../hooks/conciliation/useChangeConciliation';
import { withCase, type CaseScreenProps } from '../../navigation/withCase';
import { getCaseDeadlines } from '../../utils/case/caseDeadlines';
import { getRequestTerms } from '../../utils/case/caseLetters';
import { createEmptyConciliation } from '../../utils/case/conciliationSchema';
import { isFilingMailed } from '../../utils/conciliation/filingRules';
import { UnavailableScreen } from './withFiling';

const adviceKeys = ['attend', 'rent', 'notice'] as const;

/** Needs no signed terms, so it also serves a tenant who wrote both letters without Senkli. */
function ConciliationProgress({ navigation, rentCase }: CaseScreenProps<'ConciliationProgress'>) {
  const { t } = useTranslation();
  const today = useToday();
  const caseId = rentCase.id;
  const changeConciliation = useChangeConciliation(caseId);
  const deadlines = getCaseDeadlines(rentCase);
  if (!deadlines) return <UnavailableScreen onBack={navigation.goBack} />;
  const { postedDate, hearingDate, outcome } = rentCase.conciliation ?? createEmptyConciliation();

  return (
    <Screen
      header={<Header title={t('conciliation.header')} onBack={navigation.goBack} />}
      title={t('conciliation.progress.title')}
      introduction={hearingDate || outcome ? undefined : t('conciliation.progress.introduction')}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      {(postedDate !== null || !isFilingMailed(rentCase)) && (
        <PostedDateField
          value={postedDate}
          deadlines={deadlines}
          today={today}
          onChange={(date) => changeConciliation({ postedDate: date })}
        />
      )}
      {postedDate && !hearingDate && !outcome ? (
        <LinkButton
          variant="secondary"
          label={t('conciliation.posted.undo')}
          onPress={() => changeConciliation({ postedDate: null })}
        />
      ) : null}
      <DateField
        label={t('conciliation.progress.hearingDate')}
        hint={outcome ? undefined : t('conciliation.progress.hearingHint')}
        value={hearingDate}
        initialDate={today}
        minimumDate={postedDate ?? deadlines.sentDate}
        onChange={(date) => changeConciliation({ hearingDate: date })}
      />
      {hearingDate && !outcome ? (
        <LinkButton
          variant="secondary"
          label={t('conciliation.progress.removeHearing')}
          onPress={() => changeConciliation({ hearingDate: null })}
        />
      ) : null}
      <RowCard>
        <ListRow
          icon={Gavel}
          title={t('conciliation.outcome.row')}
          subtitle={t(
            outcome ? `conciliation.outcome.kinds.${outcome.kind}` : 'conciliation.outcome.open',
          )}
          onPress={() => navigation.navigate('ConciliationOutcome', { caseId })}
        />
        {!outcome && getRequestTerms(rentCase) && (
          <ListRow
            icon={Printer}
            title={t('conciliation.progress.printAgain')}
            onPress={() => navigation.navigate('Conciliation', { caseId })}
          />
        )}
      </RowCard>
      {!outcome && (
        <Card gap={8}>
          <AppText role="heading" weight="semibold">
            {t('conciliation.progress.adviceTitle')}
          </AppText>
          {adviceKeys.map((key) => (
            <AppText key={key} variant="secondary" color="textSecondary">
              {t(`conciliation.progress.advice.${key}`)}
            </AppText>
          ))}
        </Card>
      )}
    </Screen>
  );
}

export const ProgressScreen = withCase(ConciliationProgress);
