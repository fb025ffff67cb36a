import { RateHistoryScreen } from '../screens/officialData/RateHistoryScreen';
import { SourcesScreen } from '../screens/officialData/SourcesScreen';
import { Stack } from './Stack';

export type OfficialDataParamList = {
  /** Without `baseRateBasisPoints`, the screen marks the rate of the newest case. */
  RateHistory: { baseRateBasisPoints?: number } | undefined;
  Sources: undefined;
};

export function renderOfficialDataScreens() {
  return (
    <>
      <Stack.Screen name="RateHistory" component={RateHistoryScreen} />
      <Stack.Screen name="Sources" component={SourcesScreen} />
    </>
  );
}
