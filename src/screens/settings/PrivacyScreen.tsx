import Bell from 'lucide-react-native/icons/bell';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Globe from 'lucide-react-native/icons/globe';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { TopicCard } from '../../components/settings/TopicCard';
import { AppText } from '../../components/ui/AppText';
import type { ScreenProps } from '../../navigation/Stack';
import { retentionDayCounts } from '../../utils/api/retention';
import { OperatorCard } from './OperatorCard';

const transfers = [
  { name: 'letter', icon: Send },
  { name: 'payment', icon: CreditCard },
  { name: 'order', icon: PackageCheck },
  { name: 'push', icon: Bell },
  { name: 'connection', icon: Globe },
] as const;
const aspects = ['data', 'recipient', 'retention'] as const;

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>) {
  const { t } = useTranslation();
  return (
    <Screen
      header={<Header title={t('settings.privacy.title')} onBack={navigation.goBack} />}
      title={t('settings.privacy.heading')}
      introduction={t('settings.privacy.introduction')}
    >
      {transfers.map(({ name, icon }) => (
        <TopicCard key={name} icon={icon} title={t(`settings.privacy.transfers.${name}.title`)}>
          {aspects.map((aspect) => (
            <View key={aspect} accessible>
              <AppText variant="secondary" weight="semibold">
                {t(`settings.privacy.labels.${aspect}`)}
              </AppText>
              <AppText variant="secondary" color="textSecondary">
                {t(`settings.privacy.transfers.${name}.${aspect}`, retentionDayCounts)}
              </AppText>
            </View>
          ))}
        </TopicCard>
      ))}
      <TopicCard
        icon={ShieldCheck}
        title={t('settings.privacy.rights.title')}
        text={t('settings.privacy.rights.text')}
      />
      <OperatorCard title={t('settings.privacy.operator')} />
    </Screen>
  );
}
