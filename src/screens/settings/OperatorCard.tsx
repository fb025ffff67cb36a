import Building from 'lucide-react-native/icons/building';
import { View } from 'react-native';
import { TopicCard } from '../../components/settings/TopicCard';
import { AppText } from '../../components/ui/AppText';
import { LinkButton } from '../../components/ui/LinkButton';
import { useContactOperator } from '../../hooks/settings/useContactOperator';
import { useReleaseInfo } from '../../hooks/settings/useReleaseInfo';

export function OperatorCard({ title }: { title: string }) {
  const { operatorName, operatorAddress, operatorEmail } = useReleaseInfo();
  const contactOperator = useContactOperator();
  return (
    <TopicCard icon={Building} title={title}>
      <View>
        <AppText selectable>{operatorName}</AppText>
        <AppText selectable color="textSecondary">
          {operatorAddress}
        </AppText>
        <LinkButton role="link" label={operatorEmail} onPress={contactOperator} />
      </View>
    </TopicCard>
  );
}
