import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ui/ListRow';
import { useOpenUrl } from '../../hooks/app/useOpenUrl';
import { useReleaseInfo } from '../../hooks/settings/useReleaseInfo';

export function ContactRow() {
  const { t } = useTranslation();
  const { operatorEmail, version } = useReleaseInfo();
  const openUrl = useOpenUrl();
  const subject = encodeURIComponent(`Senkli ${version}`);
  return (
    <ListRow
      icon={Mail}
      title={t('settings.contact')}
      subtitle={operatorEmail}
      isExternal
      onPress={() => openUrl(`mailto:${operatorEmail}?subject=${subject}`)}
    />
  );
}
