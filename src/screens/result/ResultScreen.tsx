import { useState } from 'react';
import { useClaimResult } from '../../hooks/wizard/useClaimResult';
import type { LeaseProps } from '../../navigation/withLease';
import type { Lease } from '../../utils/case/leaseSchema';
import { ClaimView } from './ClaimView';
import { MissingCpiView } from './MissingCpiView';
import { NoClaimView } from './NoClaimView';
import { RateConfirmationView } from './RateConfirmationView';
import { ResultSheet, type ResultTopic } from './ResultSheet';

interface SheetState {
  topic: ResultTopic;
  isVisible: boolean;
  /** Changes with each opening, so that a sheet starts from the stored values. */
  key: number;
}

export function ResultScreen({ rentCase, lease }: LeaseProps) {
  const { basis, result, changeLease } = useClaimResult(rentCase, lease);
  const [sheet, setSheet] = useState<SheetState | null>(null);

  function openSheet(topic: ResultTopic) {
    setSheet({ topic, isVisible: true, key: (sheet?.key ?? 0) + 1 });
  }

  function closeSheet() {
    setSheet((state) => state && { ...state, isVisible: false });
  }

  async function saveChanges(changes: Partial<Lease>) {
    if (await changeLease(changes)) closeSheet();
  }

  const viewProps = { rentCase, lease, basis, onChangeLease: changeLease, onOpen: openSheet };
  if (result.kind === 'missingCpiValue') return <MissingCpiView rentCase={rentCase} {...result} />;
  if (result.kind === 'unconfirmedBaseRate') {
    return <RateConfirmationView {...viewProps} alternativeRates={result.alternativeRates} />;
  }
  const figures = result.kind === 'claim' ? result.claim : 'figures' in result && result.figures;
  return (
    <>
      {result.kind === 'claim' ? (
        <ClaimView {...viewProps} result={result} />
      ) : (
        <NoClaimView {...viewProps} result={result} />
      )}
      {sheet && figures && (
        <ResultSheet
          key={sheet.key}
          topic={sheet.topic}
          isVisible={sheet.isVisible}
          lease={lease}
          figures={figures}
          receiptDate={basis.receiptDate}
          onSave={saveChanges}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
