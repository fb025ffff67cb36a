import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import type { RootNavigation } from '../../navigation/Stack';
import type { RentCase } from '../../utils/case/caseSchema';
import type { SendProblem } from '../../utils/orders/sendProblem';
import type { LetterKind } from '../../utils/prices';

interface ProblemActionsProps {
  rentCase: RentCase;
  kind: LetterKind;
  problem: SendProblem;
  onRetry: () => void;
  onDismiss: () => void;
}

/** Leads to the correction where the tenant can make one, and otherwise offers a retry. */
export function ProblemActions({
  rentCase,
  kind,
  problem,
  onRetry,
  onDismiss,
}: ProblemActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const caseId = rentCase.id;
  const arePartiesEditable = kind === 'request' || rentCase.selfSentRequest !== null;

  function getPrimaryAction() {
    if (kind === 'conciliation' && (problem === 'addressRejected' || problem === 'tooLarge')) {
      const onPress = () => navigation.popTo('Conciliation', { caseId });
      return { label: t('send.editFiling'), onPress };
    }
    if (problem === 'addressRejected' && arePartiesEditable) {
      const onPress = () => navigation.popTo('Parties', { caseId, isAddressRejected: true });
      return { label: t('send.correctAddress'), onPress };
    }
    return { label: t('common.retry'), onPress: onRetry };
  }

  return (
    <>
      <Button {...getPrimaryAction()} />
      <Button variant="plain" label={t('send.backToLetter')} onPress={onDismiss} />
    </>
  );
}
