import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { QuestionRow } from '../../components/settings/QuestionRow';
import { AppText } from '../../components/ui/AppText';
import { RowCard } from '../../components/ui/Card';
import { LinkButton } from '../../components/ui/LinkButton';
import { useOpenUrl } from '../../hooks/app/useOpenUrl';
import { useFormat } from '../../locales/useFormat';
import type { ScreenProps } from '../../navigation/Stack';
import { provisions } from '../../utils/law/legalParameters';
import { formatCitation, getProvisionUrl } from '../../utils/law/statutes';
import { ContactRow } from './ContactRow';

const questions = [
  { name: 'eviction', provision: { act: 'OR', article: '271a' } },
  { name: 'retroactive', provision: provisions.reductionClaim },
  { name: 'keepPaying', provision: { act: 'OR', article: '270e' } },
  { name: 'policyRate', provision: { act: 'VMWG', article: '12a' } },
  { name: 'coTenant', provision: null },
  { name: 'refusal', provision: provisions.reductionClaim },
  { name: 'newPhone', provision: null },
] as const;

export function HelpScreen({ navigation }: ScreenProps<'Help'>) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const openUrl = useOpenUrl();
  return (
    <Screen
      header={<Header title={t('settings.help.title')} onBack={navigation.goBack} />}
      title={t('settings.help.heading')}
      introduction={t('settings.help.disclaimer')}
    >
      <RowCard>
        {questions.map(({ name, provision }) => (
          <QuestionRow key={name} question={t(`settings.help.questions.${name}.question`)}>
            <AppText color="textSecondary">{t(`settings.help.questions.${name}.answer`)}</AppText>
            {provision && (
              <LinkButton
                role="link"
                variant="secondary"
                icon={ExternalLink}
                label={formatCitation(provision, language)}
                onPress={() => openUrl(getProvisionUrl(provision, language))}
              />
            )}
          </QuestionRow>
        ))}
      </RowCard>
      <RowCard>
        <ContactRow />
      </RowCard>
    </Screen>
  );
}
