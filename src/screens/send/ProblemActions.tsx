import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import type { RootNavigation } from '../../navigation/Stack';
import type { SendProblem } from '../../utils/orders/sendProblem';
import type { LetterKind } from '../../utils/prices';

interface ProblemActionsProps {
  caseId: string;
  kind: LetterKind;
  problem: SendProblem;
  onRetry: () => void;
  onDismiss: () => void;
}

/** Leads to the correction where the tenant can make one, and otherwise offers a retry. */
export function ProblemActions({ caseId, kind, problem, onRetry, onDismiss }: ProblemActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();

  // The step returns to the filing's overview, because an edit can invalidate the signatures.
  function openFilingStep(routeName: 'ConciliationAddress' | 'ConciliationPhotos') {
    navigation.popTo('Conciliation', { caseId });
    navigation.navigate(routeName, { caseId });
  }

  function openAddressForm() {
    if (kind === 'request') return navigation.popTo('Parties', { caseId, isAddressRejected: true });
    if (kind === 'conciliation') return openFilingStep('ConciliationAddress');
    navigation.navigate('Recipient', { caseId });
    onDismiss();
  }

  function getPrimaryAction() {
    if (problem === 'addressRejected') {
      return { label: t('send.correctAddress'), onPress: openAddressForm };
    }
    if (problem === 'tooLarge' && kind === 'conciliation') {
      return { label: t('send.editPhotos'), onPress: () => openFilingStep('ConciliationPhotos') };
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
