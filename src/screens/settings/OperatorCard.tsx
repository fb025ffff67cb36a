import Building from 'lucide-react-native/icons/building';
import { RowCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { useReleaseInfo } from '../../hooks/settings/useReleaseInfo';
import { ContactRow } from './ContactRow';

export function OperatorCard({ title }: { title: string }) {
  const { operatorName, operatorAddress } = useReleaseInfo();
  const lines = [operatorName, ...operatorAddress.split(', ')];
  return (
    <RowCard>
      <ListRow icon={Building} title={title} subtitle={lines.join('\n')} />
      <ContactRow />
    </RowCard>
  );
}
