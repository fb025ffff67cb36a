import { useTranslation } from 'react-i18next';
import { SectionHeading } from '../../components/officialData/SectionHeading';
import { SourceRow } from '../../components/officialData/SourceRow';
import { RowCard } from '../../components/ui/Card';
import terminationDates from '../../data/terminationDates.json';
import { useOpenUrl } from '../../hooks/app/useOpenUrl';
import { useFormat } from '../../locales/useFormat';
import { costPractice, provisions } from '../../utils/law/legalParameters';
import { formatCitation, getStatuteUrl, statutes, type Act } from '../../utils/law/statutes';

const acts = Object.keys(statutes) as Act[];

export function StatuteSourcesSection() {
  const { t } = useTranslation();
  const { language, formatDate } = useFormat();
  const openUrl = useOpenUrl();
  const citations = {
    citation: formatCitation(provisions.reductionClaim, language),
    rateCitation: formatCitation(provisions.referenceRate, language),
    inflationCitation: formatCitation(provisions.inflation, language),
  };
  return (
    <>
      <SectionHeading title={t('officialData.sources.law.title')} />
      <RowCard>
        {acts.map((act) => (
          <SourceRow
            key={act}
            title={`${t(`officialData.sources.law.${act}.name`)} (${statutes[act].abbreviations[language]})`}
            text={t(`officialData.sources.law.${act}.text`, citations)}
            version={t('officialData.sources.law.version', {
              number: statutes[act].systematicNumber,
              date: formatDate(statutes[act].asOfDate, 'medium'),
            })}
            onPress={() => openUrl(getStatuteUrl(act, language))}
          />
        ))}
      </RowCard>
    </>
  );
}

export function PracticeSourcesSection() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const openUrl = useOpenUrl();
  const [terminationDatesUrl = ''] = terminationDates.sources;
  return (
    <>
      <SectionHeading
        title={t('officialData.sources.practice.title')}
        text={t('officialData.sources.practice.text')}
      />
      <RowCard>
        <SourceRow
          title={t('officialData.sources.practice.costs')}
          text={t('officialData.sources.practice.costsCredit')}
          onPress={() => openUrl(costPractice.url)}
        />
        <SourceRow
          title={t('officialData.sources.practice.lucerneCosts')}
          text={t('officialData.sources.practice.lucerneCostsCredit')}
          onPress={() => openUrl(costPractice.lucerne.url)}
        />
        <SourceRow
          title={t('officialData.sources.practice.terminationDates')}
          text={t('officialData.sources.practice.terminationDatesCredit')}
          version={t('officialData.sources.asOf', {
            date: formatDate(terminationDates.compiledDate, 'medium'),
          })}
          onPress={() => openUrl(terminationDatesUrl)}
        />
      </RowCard>
    </>
  );
}
