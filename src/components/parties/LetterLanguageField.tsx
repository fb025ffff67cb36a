import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { languageNames, letterLanguages, type LetterLanguage } from '../../utils/language';
import { Chip } from '../form/Chip';
import { ChipRow } from '../wizard/ChipRow';
import { FormSection } from './FormSection';

interface LetterLanguageFieldProps {
  value: LetterLanguage;
  onChange: (language: LetterLanguage) => void;
}

export function LetterLanguageField({ value, onChange }: LetterLanguageFieldProps) {
  const { t } = useTranslation();
  const title = t('wizard.parties.letterLanguage');
  return (
    <FormSection title={title} hint={t('wizard.parties.letterLanguageHint')}>
      <ChipRow role="radiogroup" aria-label={title}>
        {letterLanguages.map((language) => (
          <Chip
            key={language}
            role="radio"
            label={languageNames[language]}
            isSelected={language === value}
            onPress={() => onChange(language)}
            style={styles.chip}
          />
        ))}
      </ChipRow>
    </FormSection>
  );
}

const styles = StyleSheet.create({ chip: { flexGrow: 1, paddingHorizontal: 8 } });
