import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { SummaryRow } from '../../components/ui/SummaryRow';
import { SwitchRow } from '../../components/ui/SwitchRow';
import type { useMailClass } from '../../hooks/send/useMailClass';
import { useFormat } from '../../locales/useFormat';
import type { RootNavigation } from '../../navigation/Stack';
import type { RentCase } from '../../utils/case/caseSchema';
import { hyphenateAuthorityName } from '../../utils/conciliation/hyphenateAuthorityName';
import { formatAmount, formatChf } from '../../utils/format/formatNumbers';
import { formatRecipientLines } from '../../utils/letters/addressWindow';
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
  const recipient = formatRecipientLines(recipientAddress).join(', ');
  const signerNames = signers.map(({ name }) => name).join(', ');

  function changeRecipient() {
    if (kind === 'request') navigation.popTo('Parties', params);
    else if (kind === 'conciliation') navigation.popTo('Conciliation', params);
    else navigation.navigate('Recipient', params);
  }

  return (
    <RowCard>
      <SummaryRow
        label={t('send.preview.recipient')}
        value={kind === 'conciliation' ? hyphenateAuthorityName(recipient) : recipient}
        onChange={changeRecipient}
      />
      {claim ? (
        <SummaryRow
          label={`${t('send.preview.signers')} ${signerNames}`}
          value={t('send.preview.rentFrom', {
            rent: formatChf(claim.newRentCents),
            date: formatDate(claim.effectiveDate, 'medium'),
          })}
          onChange={() => navigation.popTo('Result', params)}
        />
      ) : (
        <SummaryRow label={t('send.preview.signers')} value={signerNames} />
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
