import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ui/ListRow';
import { useOpenUrl } from '../../hooks/app/useOpenUrl';
import { useReleaseInfo } from '../../hooks/settings/useReleaseInfo';
import { useIsTextLarge } from '../../theme/useIsTextLarge';

export function ContactRow() {
  const { t } = useTranslation();
  const { operatorEmail, version } = useReleaseInfo();
  const openUrl = useOpenUrl();
  const isTextLarge = useIsTextLarge();
  const subject = encodeURIComponent(`Senkli ${version}`);
  return (
    <ListRow
      icon={Mail}
      title={t('settings.contact')}
      // The zero-width space lets a long address wrap after the @.
      subtitle={isTextLarge ? operatorEmail.replace('@', '@\u200b') : operatorEmail}
      isExternal
      onPress={() => openUrl(`mailto:${operatorEmail}?subject=${subject}`)}
    />
  );
}
