import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ComponentType } from 'react';
import { getCaseDeadlines, type CaseDeadlines } from '../utils/case/caseDeadlines';
import type { RentCase } from '../utils/case/caseSchema';
import type { RootNavigation, RootParamList } from './Stack';
import { withCase, type CaseScreenProps } from './withCase';

export type SentRequestScreenProps<Name extends keyof RootParamList> = CaseScreenProps<Name> & {
  deadlines: CaseDeadlines;
};

interface SentRequestRouteProps {
  route: { params: { caseId: string } };
  navigation: Pick<RootNavigation, 'goBack' | 'popToTop'>;
}

/** Like `withCase`, with the deadlines. It goes back if the request fails or is returned. */
export function withSentRequest<Props extends SentRequestRouteProps>(
  RequestScreen: ComponentType<Props & { rentCase: RentCase; deadlines: CaseDeadlines }>,
): ComponentType<Props> {
  return withCase<Props>(function SentRequestRoute(props) {
    const { navigation, rentCase } = props;
    const deadlines = getCaseDeadlines(rentCase);
    const isUnsent = !deadlines;
    useFocusEffect(
      useCallback(() => {
        if (isUnsent) navigation.goBack();
      }, [isUnsent, navigation]),
    );
    return deadlines && <RequestScreen {...props} deadlines={deadlines} />;
  });
}
