import type { RentCase } from '../case/caseSchema';
import { createEmptyConciliation, type Conciliation, type Photo } from '../case/conciliationSchema';

export function changeConciliation(rentCase: RentCase, changes: Partial<Conciliation>): RentCase {
  const conciliation = rentCase.conciliation ?? createEmptyConciliation();
  return { ...rentCase, conciliation: { ...conciliation, ...changes } };
}

export function changePhotos(rentCase: RentCase, updater: (photos: Photo[]) => Photo[]): RentCase {
  return changeConciliation(rentCase, { photos: updater(rentCase.conciliation?.photos ?? []) });
}
