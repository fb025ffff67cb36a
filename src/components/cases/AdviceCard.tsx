import Banknote from 'lucide-react-native/icons/banknote';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Advice } from '../../utils/progress/caseAdvice';
import { AppText } from '../ui/AppText';
import { RowCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

const icons = { keepPaying: Banknote, freeConciliation: Scale, retaliation: ShieldCheck };

export function AdviceCard({ advice }: { advice: Advice[] }) {
  const { t } = useTranslation();
  if (advice.length === 0) return null;
  return (
    <>
      <AppText variant="section" style={styles.title}>
        {t('cases.detail.adviceTitle')}
      </AppText>
      <RowCard>
        {advice.map((topic) => (
          <ListRow
            key={topic}
            icon={icons[topic]}
            title={t(`cases.detail.advice.${topic}.title`)}
            subtitle={t(`cases.detail.advice.${topic}.text`)}
          />
        ))}
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({ title: { marginTop: 12 } });
