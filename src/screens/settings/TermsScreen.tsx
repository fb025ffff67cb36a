import Calculator from 'lucide-react-native/icons/calculator';
import Info from 'lucide-react-native/icons/info';
import PenLine from 'lucide-react-native/icons/pen-line';
import Scale from 'lucide-react-native/icons/scale';
import Tag from 'lucide-react-native/icons/tag';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { TopicCard } from '../../components/settings/TopicCard';
import type { ScreenProps } from '../../navigation/Stack';
import { formatChf } from '../../utils/format/formatNumbers';
import {
  FOLLOW_UP_PRICE_CENTS,
  MAX_REQUEST_PRICE_CENTS,
  MIN_REQUEST_PRICE_CENTS,
  REGISTERED_MAIL_PRICE_CENTS,
} from '../../utils/prices';
import { OperatorCard } from './OperatorCard';

const sections = [
  { name: 'service', icon: Calculator },
  { name: 'advice', icon: Info },
  { name: 'prices', icon: Tag },
  { name: 'refunds', icon: Undo2 },
  { name: 'responsibility', icon: PenLine },
  { name: 'liability', icon: Scale },
] as const;

const prices = {
  minPrice: formatChf(MIN_REQUEST_PRICE_CENTS),
  maxPrice: formatChf(MAX_REQUEST_PRICE_CENTS),
  followUpPrice: formatChf(FOLLOW_UP_PRICE_CENTS),
  registeredPrice: formatChf(REGISTERED_MAIL_PRICE_CENTS),
};

export function TermsScreen({ navigation }: ScreenProps<'Terms'>) {
  const { t } = useTranslation();
  return (
    <Screen
      header={<Header title={t('settings.terms.title')} onBack={navigation.goBack} />}
      title={t('settings.terms.heading')}
    >
      {sections.map(({ name, icon }) => (
        <TopicCard
          key={name}
          icon={icon}
          title={t(`settings.terms.sections.${name}.title`)}
          text={t(`settings.terms.sections.${name}.text`, prices)}
        />
      ))}
      <OperatorCard title={t('settings.terms.operator')} />
    </Screen>
  );
}
