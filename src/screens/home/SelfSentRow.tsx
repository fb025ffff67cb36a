import { useNavigation } from '@react-navigation/native';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ui/ListRow';
import type { RootNavigation } from '../../navigation/Stack';

export function SelfSentRow() {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  return (
    <ListRow
      icon={MailCheck}
      title={t('cases.home.selfSent')}
      subtitle={t('cases.home.selfSentText')}
      onPress={() => navigation.navigate('SelfSentRequest')}
    />
  );
}
