import { useTranslation } from 'react-i18next';
import { SectionHeading } from '../../components/officialData/SectionHeading';
import { SourceRow } from '../../components/officialData/SourceRow';
import { RowCard } from '../../components/ui/Card';
import { useOpenUrl } from '../../hooks/app/useOpenUrl';
import { useOfficialData } from '../../hooks/officialData/useOfficialData';
import { useFormat } from '../../locales/useFormat';
import { authorityDirectoryDate } from '../../utils/conciliation/authorities';
import { formatRate } from '../../utils/format/formatNumbers';
import { getNewestCpiMonth } from '../../utils/officialData/cpiSeries';
import { getNewestRow } from '../../utils/officialData/rateHistory';
import {
  AUTHORITY_LIST_URL,
  CPI_TABLE_URL,
  getRateTableUrl,
  municipalityRegister,
  postcodeDirectory,
} from '../../utils/officialData/sourceLinks';

export function FigureSourcesSection() {
  const { t } = useTranslation();
  const { language, formatDate, formatMonth } = useFormat();
  const { rateHistory, rateCheckedDate, cpiSeries } = useOfficialData();
  const openUrl = useOpenUrl();
  return (
    <>
      <SectionHeading
        title={t('officialData.sources.figures.title')}
        text={t('officialData.sources.figures.text')}
      />
      <RowCard>
        <SourceRow
          title={t('officialData.sources.figures.rate')}
          text={t('officialData.sources.bwoCredit')}
          version={t('officialData.sources.figures.rateStatus', {
            rate: formatRate(getNewestRow(rateHistory).rateBasisPoints),
            date: formatDate(rateCheckedDate, 'medium'),
          })}
          onPress={() => openUrl(getRateTableUrl(language))}
        />
        <SourceRow
          title={t('officialData.sources.figures.cpi')}
          text={t('officialData.sources.figures.cpiCredit')}
          version={t('officialData.sources.figures.cpiStatus', {
            month: formatMonth(getNewestCpiMonth(cpiSeries)),
          })}
          onPress={() => openUrl(CPI_TABLE_URL)}
        />
      </RowCard>
    </>
  );
}

export function DirectorySourcesSection() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const openUrl = useOpenUrl();
  const formatAsOf = (date: string) =>
    t('officialData.sources.asOf', { date: formatDate(date, 'medium') });
  return (
    <>
      <SectionHeading title={t('officialData.sources.directories.title')} />
      <RowCard>
        <SourceRow
          title={t('officialData.sources.directories.authorities')}
          text={t('officialData.sources.bwoCredit')}
          version={formatAsOf(authorityDirectoryDate)}
          onPress={() => openUrl(AUTHORITY_LIST_URL)}
        />
        <SourceRow
          title={t('officialData.sources.directories.postcodes')}
          text={t('officialData.sources.directories.postcodesCredit')}
          version={t('officialData.sources.directories.edition', {
            year: postcodeDirectory.editionYear,
          })}
          onPress={() => openUrl(postcodeDirectory.url)}
        />
        <SourceRow
          title={t('officialData.sources.directories.municipalities')}
          text={t('officialData.sources.directories.municipalitiesCredit')}
          version={formatAsOf(municipalityRegister.asOfDate)}
          onPress={() => openUrl(municipalityRegister.url)}
        />
      </RowCard>
    </>
  );
}
