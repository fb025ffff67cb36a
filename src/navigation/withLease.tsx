import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ComponentType } from 'react';
import type { RentCase } from '../utils/case/caseSchema';
import type { Lease } from '../utils/case/leaseSchema';
import { useExitOncePaid } from './useExitOncePaid';
import { returnToWizardStep } from './wizardNavigation';

export interface LeaseProps {
  rentCase: RentCase;
  lease: Lease;
}

/** Passes the case's lease to `StepScreen`, and opens the lease step while there is none. */
export function withLease<Props extends { rentCase: RentCase }>(
  StepScreen: ComponentType<Props & LeaseProps>,
): ComponentType<Props> {
  return function LeaseRoute(props: Props) {
    const { rentCase } = props;
    useExitOncePaid(rentCase);
    useFocusEffect(
      useCallback(() => {
        if (!rentCase.lease) returnToWizardStep(rentCase, 'Lease');
      }, [rentCase]),
    );
    return rentCase.lease && <StepScreen {...props} lease={rentCase.lease} />;
  };
}
