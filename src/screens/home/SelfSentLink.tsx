import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import type { RootNavigation } from '../../navigation/Stack';

export function SelfSentLink() {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  return (
    <Button
      variant="plain"
      label={t('cases.home.selfSent')}
      onPress={() => navigation.navigate('SelfSentRequest')}
    />
  );
}
