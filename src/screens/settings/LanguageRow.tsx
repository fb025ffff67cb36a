import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceList } from '../../components/form/ChoiceList';
import { Sheet } from '../../components/layout/Sheet';
import { AppText } from '../../components/ui/AppText';
import { ListRow } from '../../components/ui/ListRow';
import { useSettings } from '../../hooks/app/useSettings';
import { useFormat } from '../../locales/useFormat';
import { languageNames, languages, type Language } from '../../utils/language';

export function LanguageRow() {
  const { t } = useTranslation();
  const { language: displayedLanguage } = useFormat();
  const { settings, updateSettings } = useSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('settings.language.title');

  function chooseLanguage(language: Language | null) {
    setIsSheetOpen(false);
    void updateSettings({ language });
  }

  return (
    <>
      <ListRow
        icon={Languages}
        title={title}
        subtitle={languageNames[displayedLanguage]}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isVisible={isSheetOpen} title={title} onClose={() => setIsSheetOpen(false)}>
        <ChoiceList
          label={title}
          choices={[
            { value: null, label: t('settings.language.system') },
            ...languages.map((value) => ({ value, label: languageNames[value] })),
          ]}
          value={settings.language}
          onChange={chooseLanguage}
        />
        <AppText variant="secondary" color="textSecondary">
          {t('settings.language.hint')}
        </AppText>
      </Sheet>
    </>
  );
}
