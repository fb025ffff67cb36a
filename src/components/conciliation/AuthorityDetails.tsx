import isEqual from 'fast-deep-equal';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../locales/useFormat';
import { formatAddressLines } from '../../utils/address/formatAddress';
import type { SelectedAuthority } from '../../utils/case/conciliationSchema';
import { authorityDirectoryDate, findAuthorityById } from '../../utils/conciliation/authorities';
import { cantonNames } from '../../utils/conciliation/cantons';
import { hyphenateAuthorityName } from '../../utils/conciliation/hyphenateAuthorityName';
import { languageNames, type LetterLanguage } from '../../utils/language';
import { ChoiceList } from '../form/ChoiceList';
import { Field } from '../form/Field';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card, Divider } from '../ui/Card';
import { LinkButton } from '../ui/LinkButton';
import { Notice } from '../ui/Notice';

interface AuthorityDetailsProps {
  authority: SelectedAuthority;
  onCorrectAddress: () => void;
  onLanguageChange: (language: LetterLanguage) => void;
}

export function AuthorityDetails({
  authority,
  onCorrectAddress,
  onLanguageChange,
}: AuthorityDetailsProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const record = findAuthorityById(authority.id);
  const languages = record?.languages ?? [];
  const languageLabel = t('conciliation.authority.language');
  return (
    <>
      {!authority.isAddressConfirmed && (
        <Notice
          tone="warning"
          title={t('conciliation.authority.flaggedTitle')}
          text={t('conciliation.authority.flaggedText')}
        />
      )}
      <Card gap={8} style={{ paddingBottom: 4 }}>
        <Badge label={cantonNames[authority.canton] ?? authority.canton} tone="accent" />
        <AppText weight="semibold">{hyphenateAuthorityName(authority.address.name)}</AppText>
        <AppText>{formatAddressLines(authority.address).join('\n')}</AppText>
        <Divider />
        <AppText variant="secondary" color="textSecondary">
          {isEqual(authority.address, record?.address)
            ? t('conciliation.authority.addressDate', { date: formatDate(authorityDirectoryDate) })
            : t('conciliation.authority.addressCorrected')}
        </AppText>
        <LinkButton
          variant="secondary"
          icon={Pencil}
          label={t('send.correctAddress')}
          onPress={onCorrectAddress}
        />
      </Card>
      {languages.length > 1 ? (
        <Field label={languageLabel}>
          <ChoiceList
            label={languageLabel}
            choices={languages.map((value) => ({ value, label: languageNames[value] }))}
            value={authority.language}
            onChange={onLanguageChange}
          />
        </Field>
      ) : (
        <AppText variant="secondary" color="textSecondary">
          {t('conciliation.authority.languageText', {
            language: t(`conciliation.authority.languageNames.${authority.language}`),
          })}
        </AppText>
      )}
    </>
  );
}
