import Compass from 'lucide-react-native/icons/compass';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { TopicCard } from '../../components/settings/TopicCard';
import type { ScreenProps } from '../../navigation/Stack';
import { DirectorySourcesSection, FigureSourcesSection } from './DataSourceSections';
import { PracticeSourcesSection, StatuteSourcesSection } from './LegalSourceSections';

export function SourcesScreen({ navigation }: ScreenProps<'Sources'>) {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('officialData.sources.title')} onBack={navigation.goBack} />}>
      <TopicCard
        icon={Compass}
        title={t('officialData.sources.independence.title')}
        text={t('officialData.sources.independence.text')}
      />
      <TopicCard
        icon={Scale}
        title={t('officialData.sources.advice.title')}
        text={t('officialData.sources.advice.text')}
      />
      <FigureSourcesSection />
      <StatuteSourcesSection />
      <PracticeSourcesSection />
      <DirectorySourcesSection />
    </Screen>
  );
}
