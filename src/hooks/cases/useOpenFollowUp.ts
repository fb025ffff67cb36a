import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '../../navigation/Stack';
import type { RentCase } from '../../utils/case/caseSchema';
import { hasFollowUpDetails, type FollowUpKind } from '../../utils/progress/followUps';
import { useOpenWizard } from '../wizard/useOpenWizard';

/** A self-sent case goes through the wizard first. */
export function useOpenFollowUp(rentCase: RentCase): (kind: FollowUpKind) => void {
  const navigation = useNavigation<RootNavigation>();
  const { resumeCase } = useOpenWizard();
  const caseId = rentCase.id;
  return (kind) => {
    if (!hasFollowUpDetails(rentCase)) resumeCase(caseId);
    else if (kind === 'conciliation') navigation.navigate('Conciliation', { caseId });
    else navigation.navigate('Preview', { caseId, letterKind: kind });
  };
}
