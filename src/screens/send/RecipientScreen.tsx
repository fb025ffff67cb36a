import { useTranslation } from 'react-i18next';
import { withCase, type CaseScreenProps } from '../../navigation/withCase';
import { getRecipient } from '../../utils/case/partiesSchema';
import { changeRecipient } from '../../utils/letters/followUpTerms';
import { RecipientForm } from './RecipientForm';

/** Corrects where reminders and document requests go. The request keeps its frozen address. */
function Recipient({ rentCase, navigation }: CaseScreenProps<'Recipient'>) {
  const { t } = useTranslation();
  const { parties } = rentCase;
  if (!parties) return null;
  return (
    <RecipientForm
      rentCase={rentCase}
      formName="recipient"
      address={getRecipient(parties)}
      applyAddress={changeRecipient}
      label={t(`wizard.parties.${parties.propertyManager ? 'propertyManager' : 'landlord'}`)}
      introduction={t('send.recipientIntroduction')}
      onClose={navigation.goBack}
    />
  );
}

export const RecipientScreen = withCase(Recipient);
