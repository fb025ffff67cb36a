import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/layout/Sheet';
import type { BreakdownTopic } from '../../components/result/Breakdown';
import type { Lease } from '../../utils/case/leaseSchema';
import type { ClaimFigures } from '../../utils/claim/calculateClaim';
import type { IsoDate } from '../../utils/dates/isoDate';
import { CostsSheet } from './CostsSheet';
import { DatesSheet } from './DatesSheet';
import {
  DefencesExplanation,
  InflationExplanation,
  NetExplanation,
  RateExplanation,
} from './Explanations';

export type ResultTopic = BreakdownTopic | 'dates' | 'defences';

const explanations = {
  rate: { titleKey: 'wizard.result.rate', Explanation: RateExplanation },
  inflation: { titleKey: 'wizard.result.inflation', Explanation: InflationExplanation },
  net: { titleKey: 'wizard.explain.net.title', Explanation: NetExplanation },
  defences: { titleKey: 'wizard.defences.title', Explanation: DefencesExplanation },
} as const;

interface ResultSheetProps {
  topic: ResultTopic;
  isVisible: boolean;
  lease: Lease;
  figures: ClaimFigures;
  receiptDate: IsoDate;
  onSave: (changes: Partial<Lease>) => void;
  onClose: () => void;
}

export function ResultSheet({ topic, ...props }: ResultSheetProps) {
  const { t } = useTranslation();
  if (topic === 'costs') return <CostsSheet {...props} />;
  if (topic === 'dates') return <DatesSheet {...props} />;
  const { titleKey, Explanation } = explanations[topic];
  return (
    <Sheet isVisible={props.isVisible} title={t(titleKey)} onClose={props.onClose}>
      <Explanation figures={props.figures} />
    </Sheet>
  );
}
