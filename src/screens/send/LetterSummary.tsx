import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { SummaryRow } from '../../components/ui/SummaryRow';
import { SwitchRow } from '../../components/ui/SwitchRow';
import type { useMailClass } from '../../hooks/send/useMailClass';
import { useFormat } from '../../locales/useFormat';
import type { RootNavigation } from '../../navigation/Stack';
import { formatAddressLines } from '../../utils/address/formatAddress';
import type { RentCase } from '../../utils/case/caseSchema';
import { formatAmount, formatChf } from '../../utils/format/formatNumbers';
import type { LetterContent } from '../../utils/letters/LetterContent';
import { REGISTERED_MAIL_PRICE_CENTS } from '../../utils/prices';

interface LetterSummaryProps {
  rentCase: RentCase;
  content: LetterContent;
  mailClass: ReturnType<typeof useMailClass>;
}

export function LetterSummary({ rentCase, content, mailClass }: LetterSummaryProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useNavigation<RootNavigation>();
  const { kind, recipientAddress, signers } = content;
  const claim = kind === 'request' ? rentCase.signedTerms?.claim : undefined;
  const params = { caseId: rentCase.id };

  // A reminder and a document request repeat the parties of the request, which cannot change.
  const changeParties = {
    request: () => navigation.popTo('Parties', params),
    conciliation: () => navigation.popTo('Conciliation', params),
    reminder: undefined,
    docRequest: undefined,
  }[kind];

  return (
    <RowCard>
      <SummaryRow
        label={t('send.preview.recipient')}
        value={[recipientAddress.name, ...formatAddressLines(recipientAddress)].join(', ')}
        onChange={changeParties}
      />
      <SummaryRow
        label={t('send.preview.signers')}
        value={signers.map(({ name }) => name).join(', ')}
        onChange={changeParties}
      />
      {claim && (
        <SummaryRow
          label={t('send.preview.newRent')}
          value={t('send.preview.rentFrom', {
            rent: formatChf(claim.newRentCents),
            date: formatDate(claim.effectiveDate),
          })}
          onChange={() => navigation.popTo('Result', params)}
        />
      )}
      {mailClass.isRequired ? (
        <ListRow
          title={t('send.preview.registered')}
          subtitle={t('send.preview.alwaysRegistered')}
        />
      ) : (
        <SwitchRow
          title={t('send.preview.registered')}
          subtitle={t('send.preview.registeredBenefit', {
            amount: formatAmount(REGISTERED_MAIL_PRICE_CENTS),
          })}
          value={mailClass.isRegistered}
          onChange={mailClass.setIsRegistered}
        />
      )}
    </RowCard>
  );
}
