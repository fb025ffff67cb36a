import { AnswerScreen } from '../screens/answers/AnswerScreen';
import { OfferScreen } from '../screens/answers/OfferScreen';
import { CaseDetailScreen } from '../screens/cases/CaseDetailScreen';
import { FollowUpScreen } from '../screens/cases/FollowUpScreen';
import { SelfSentRequestScreen } from '../screens/cases/SelfSentRequestScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { Stack } from './Stack';

export type CaseParamList = {
  Home: undefined;
  CaseDetail: { caseId: string };
  Answer: { caseId: string };
  Offer: { caseId: string };
  FollowUp: { caseId: string };
  /** With `caseId`, corrects that case instead of creating one. */
  SelfSentRequest: { caseId: string } | undefined;
};

export function renderCaseScreens() {
  return (
    <>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="CaseDetail" getComponent={() => CaseDetailScreen} />
      <Stack.Screen name="Answer" getComponent={() => AnswerScreen} />
      <Stack.Screen name="Offer" getComponent={() => OfferScreen} />
      <Stack.Screen name="FollowUp" getComponent={() => FollowUpScreen} />
      <Stack.Screen name="SelfSentRequest" getComponent={() => SelfSentRequestScreen} />
    </>
  );
}
