import { CommonActions } from '@react-navigation/native';
import { navigationRef } from './Stack';

/** Shows Case Detail with only Home beneath it. */
export function resetToCase(caseId: string): void {
  const homeRoute = navigationRef.getRootState()?.routes[0];
  navigationRef.dispatch(
    CommonActions.reset({
      index: 1,
      // Keeping the key keeps Home mounted.
      routes: [
        { name: 'Home', key: homeRoute?.key },
        { name: 'CaseDetail', params: { caseId } },
      ],
    }),
  );
}
