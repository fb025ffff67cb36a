import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { useUpdateCase } from '../../hooks/app/useUpdateCase';
import { useOpenFollowUp } from '../../hooks/cases/useOpenFollowUp';
import { useOpenWizard } from '../../hooks/wizard/useOpenWizard';
import type { RootNavigation } from '../../navigation/Stack';
import type { RentCase } from '../../utils/case/caseSchema';
import type { CaseAction } from '../../utils/progress/caseActions';

interface CaseActionButtonsProps {
  rentCase: RentCase;
  actions: CaseAction[];
}

export function CaseActionButtons({ rentCase, actions }: CaseActionButtonsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const caseId = rentCase.id;
  const { resumeCase, startSuccessorCase } = useOpenWizard();
  const openFollowUp = useOpenFollowUp(rentCase);
  const updateCase = useUpdateCase(caseId);
  const openProgress = () => navigation.navigate('ConciliationProgress', { caseId });

  const handlers: Record<CaseAction, () => unknown> = {
    continueDraft: () => resumeCase(caseId),
    viewResult: () => resumeCase(caseId),
    sendAgain: () => resumeCase(caseId),
    recordAnswer: () => navigation.navigate('Answer', { caseId }),
    checkOffer: () => navigation.navigate('Offer', { caseId }),
    sendFollowUp: () => navigation.navigate('FollowUp', { caseId }),
    prepareFiling: () => openFollowUp('conciliation'),
    recordHearing: openProgress,
    recordOutcome: openProgress,
    viewOutcome: openProgress,
    startNewRequest: () => startSuccessorCase(caseId),
    openSuccessor: () => startSuccessorCase(caseId),
    reopenCase: () => updateCase((storedCase) => ({ ...storedCase, closedDate: null })),
  };

  return actions.map((action, index) => (
    <Button
      key={action}
      label={t(`cases.detail.actions.${action}`)}
      variant={index === 0 ? 'primary' : 'secondary'}
      onPress={handlers[action]}
    />
  ));
}
