import { useDeferredValue, useMemo } from 'react';
import { useCases } from '../../hooks/app/useCases';
import { CaseList } from './CaseList';
import { EmptyHome } from './EmptyHome';

export function HomeScreen() {
  // Home stays mounted beneath the forms, which store each keystroke. It updates after them.
  const cases = useDeferredValue(useCases());
  return useMemo(() => (cases.length > 0 ? <CaseList cases={cases} /> : <EmptyHome />), [cases]);
}
