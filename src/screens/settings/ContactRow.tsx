import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ui/ListRow';
import { useContactOperator } from '../../hooks/settings/useContactOperator';
import { useReleaseInfo } from '../../hooks/settings/useReleaseInfo';

export function ContactRow() {
  const { t } = useTranslation();
  const { operatorEmail } = useReleaseInfo();
  const contactOperator = useContactOperator();
  return (
    <ListRow
      icon={Mail}
      title={t('settings.contact')}
      subtitle={operatorEmail}
      isExternal
      onPress={contactOperator}
    />
  );
}
