import { useCases } from '../../hooks/app/useCases';
import { CaseList } from './CaseList';
import { EmptyHome } from './EmptyHome';

export function HomeScreen() {
  return useCases().length > 0 ? <CaseList /> : <EmptyHome />;
}
