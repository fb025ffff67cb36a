import BookOpen from 'lucide-react-native/icons/book-open';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { SettingsGroup } from '../../components/settings/SettingsGroup';
import { AppText } from '../../components/ui/AppText';
import { ListRow } from '../../components/ui/ListRow';
import { Logo } from '../../components/ui/Logo';
import { useReleaseInfo } from '../../hooks/settings/useReleaseInfo';
import type { ScreenProps } from '../../navigation/Stack';
import { RateAlertRow } from '../notifications/RateAlertRow';
import { ContactRow } from './ContactRow';
import { DeleteDataRow } from './DeleteDataRow';
import { ExportRow } from './ExportRow';
import { LanguageRow } from './LanguageRow';
import { PermissionRow } from './PermissionRow';
import { RateCheckRow } from './RateCheckRow';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { version } = useReleaseInfo();
  return (
    <Screen header={<Header title={t('settings.title')} onBack={navigation.goBack} />} gap={24}>
      <SettingsGroup title={t('settings.groups.notifications')}>
        <RateAlertRow />
        <PermissionRow />
      </SettingsGroup>
      <SettingsGroup title={t('settings.groups.general')}>
        <RateCheckRow />
        <LanguageRow />
        <ListRow
          icon={CircleQuestionMark}
          title={t('settings.help.title')}
          onPress={() => navigation.navigate('Help')}
        />
      </SettingsGroup>
      <SettingsGroup title={t('settings.groups.data')}>
        <ListRow
          icon={ShieldCheck}
          title={t('settings.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ExportRow />
        <DeleteDataRow onDeleted={navigation.popToTop} />
      </SettingsGroup>
      <SettingsGroup title={t('settings.groups.about')}>
        <ListRow
          icon={BookOpen}
          title={t('settings.sources')}
          onPress={() => navigation.navigate('Sources')}
        />
        <ListRow
          icon={FileText}
          title={t('settings.terms.title')}
          onPress={() => navigation.navigate('Terms')}
        />
        <ContactRow />
      </SettingsGroup>
      <View style={styles.version}>
        <Logo />
        <AppText variant="secondary" color="textSecondary" align="center">
          {t('settings.version', { version })}
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { alignItems: 'center', gap: 8 },
});
