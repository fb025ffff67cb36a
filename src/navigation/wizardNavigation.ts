import { CommonActions, StackActions } from '@react-navigation/native';
import type { RentCase } from '../utils/case/caseSchema';
import { wizardSteps, type WizardStep } from '../utils/wizard/wizardProgress';
import { resetToCase } from './resetToCase';
import { navigationRef } from './Stack';

function getStepParams(step: WizardStep, caseId: string) {
  return step === 'Preview' ? { caseId, letterKind: 'request' } : { caseId };
}

/** Moves forward to `step`. A request that the tenant already sent has no preview. */
export function openWizardStep(rentCase: RentCase, step: WizardStep): void {
  if (step === 'Preview' && rentCase.selfSentRequest) return resetToCase(rentCase.id);
  navigationRef.dispatch(
    CommonActions.navigate(step, getStepParams(step, rentCase.id), { pop: true }),
  );
}

/** Moves back to `step`, also in a resumed draft whose earlier steps are not on the stack. */
export function returnToWizardStep(rentCase: RentCase, step: WizardStep): void {
  navigationRef.dispatch(StackActions.popTo(step, getStepParams(step, rentCase.id)));
}

export function closeWizard(rentCase: RentCase): void {
  if (rentCase.selfSentRequest) resetToCase(rentCase.id);
  else navigationRef.dispatch(StackActions.popToTop());
}

/** Returns the props of `WizardHeader` for `step`. */
export function getWizardHeaderProps(rentCase: RentCase, step: WizardStep) {
  const stepIndex = wizardSteps.indexOf(step);
  const previousStep = wizardSteps[stepIndex - 1];
  return {
    stepNumber: stepIndex + 1,
    stepCount: wizardSteps.length - (rentCase.selfSentRequest ? 1 : 0),
    onBack: () =>
      previousStep ? returnToWizardStep(rentCase, previousStep) : navigationRef.goBack(),
    onClose: () => closeWizard(rentCase),
  };
}
