import { useTranslation } from 'react-i18next';
import { changeConciliation } from '../../../utils/conciliation/changeConciliation';
import { RecipientForm } from '../../send/RecipientForm';
import { UnavailableScreen, withFiling, type FilingScreenProps } from '../withFiling';

/** Saving an address also confirms it. */
function AuthorityAddress({
  navigation,
  rentCase,
  filing: { authority },
}: FilingScreenProps<'ConciliationAddress'>) {
  const { t } = useTranslation();
  if (!authority) return <UnavailableScreen onBack={navigation.goBack} />;
  return (
    <RecipientForm
      rentCase={rentCase}
      formName={`authorityAddress-${authority.id}`}
      address={authority.address}
      applyAddress={(storedCase, address) =>
        changeConciliation(storedCase, {
          authority: { ...authority, address, isAddressConfirmed: true },
        })
      }
      label={t('conciliation.steps.authority')}
      onClose={navigation.goBack}
    />
  );
}

export const AuthorityAddressScreen = withFiling(AuthorityAddress);
