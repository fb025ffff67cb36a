import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthorityChooser } from '../../../components/conciliation/AuthorityChooser';
import { AuthorityDetails } from '../../../components/conciliation/AuthorityDetails';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { Button } from '../../../components/ui/Button';
import { LinkButton } from '../../../components/ui/LinkButton';
import { useChangeConciliation } from '../../../hooks/conciliation/useChangeConciliation';
import { formatCityLine } from '../../../utils/address/formatAddress';
import type { SelectedAuthority } from '../../../utils/case/conciliationSchema';
import { selectAuthority, type Authority } from '../../../utils/conciliation/authorities';
import { withFiling, type FilingScreenProps } from '../withFiling';

function AuthorityStep({
  navigation,
  rentCase,
  filing,
}: FilingScreenProps<'ConciliationAuthority'>) {
  const { t } = useTranslation();
  const changeConciliation = useChangeConciliation(rentCase.id);
  const [isChanging, setIsChanging] = useState(false);
  const { authority } = filing;
  const { rentalAddress, letterLanguage } = filing.terms.parties;
  const introduction = t('conciliation.authority.introduction', {
    town: formatCityLine(rentalAddress),
  });

  async function chooseAuthority(record: Authority) {
    // Choosing the same office again keeps a corrected address.
    const chosen =
      record.id === authority?.id ? authority : selectAuthority(record, letterLanguage);
    if (await changeConciliation({ authority: chosen })) setIsChanging(false);
  }

  async function confirmAuthority(shown: SelectedAuthority) {
    const confirmed = { ...shown, isAddressConfirmed: true };
    if (await changeConciliation({ authority: confirmed })) navigation.goBack();
  }

  if (!authority || isChanging) {
    const goBack = authority ? () => setIsChanging(false) : navigation.goBack;
    return (
      <Screen
        key="chooser"
        header={<Header title={t('conciliation.header')} onBack={goBack} />}
        title={t('conciliation.authority.chooseTitle')}
        introduction={introduction}
      >
        <AuthorityChooser rentalAddress={rentalAddress} onChoose={chooseAuthority} />
      </Screen>
    );
  }
  return (
    <Screen
      header={<Header title={t('conciliation.header')} onBack={navigation.goBack} />}
      title={t('conciliation.authority.title')}
      introduction={introduction}
      footer={
        <Button
          label={t(authority.isAddressConfirmed ? 'common.done' : 'conciliation.authority.confirm')}
          onPress={() => confirmAuthority(authority)}
        />
      }
    >
      <AuthorityDetails
        authority={authority}
        onCorrectAddress={() => navigation.navigate('ConciliationAddress', { caseId: rentCase.id })}
        onLanguageChange={(language) =>
          changeConciliation({ authority: { ...authority, language } })
        }
      />
      <LinkButton
        icon={Search}
        label={t('conciliation.authority.chooseOther')}
        onPress={() => setIsChanging(true)}
      />
    </Screen>
  );
}

export const AuthorityScreen = withFiling(AuthorityStep);
