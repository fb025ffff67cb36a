import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ComponentType } from 'react';
import { useCase } from '../hooks/app/useCases';
import type { RentCase } from '../utils/case/caseSchema';
import type { RootNavigation, RootParamList, ScreenProps } from './Stack';

export type CaseScreenProps<Name extends keyof RootParamList> = ScreenProps<Name> & {
  rentCase: RentCase;
};

interface CaseRouteProps {
  route: { params: { caseId: string } };
  navigation: Pick<RootNavigation, 'popToTop'>;
}

/** Passes the route's case to `CaseScreen`, and returns to Home once that case no longer exists. */
export function withCase<Props extends CaseRouteProps>(
  CaseScreen: ComponentType<Props & { rentCase: RentCase }>,
): ComponentType<Props> {
  return function CaseRoute(props: Props) {
    const { navigation, route } = props;
    const rentCase = useCase(route.params.caseId);
    const isMissing = !rentCase;
    useFocusEffect(
      useCallback(() => {
        if (isMissing) navigation.popToTop();
      }, [isMissing, navigation]),
    );
    return rentCase ? <CaseScreen key={rentCase.id} {...props} rentCase={rentCase} /> : null;
  };
}
