import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { IconButton } from '../../components/ui/IconButton';
import { Logo } from '../../components/ui/Logo';
import type { RootNavigation } from '../../navigation/Stack';
import { spacing } from '../../theme/metrics';

export function HomeHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  return (
    <View style={styles.header}>
      <Logo />
      <AppText variant="section" style={styles.name}>
        Senkli
      </AppText>
      <IconButton
        icon={BookOpen}
        color="textSecondary"
        label={t('cases.home.sources')}
        onPress={() => navigation.navigate('Sources')}
      />
      <IconButton
        icon={Settings}
        color="textSecondary"
        label={t('cases.home.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.screenMargin,
    paddingRight: 8,
    paddingVertical: 2,
  },
  name: { flex: 1, marginLeft: 10 },
});
