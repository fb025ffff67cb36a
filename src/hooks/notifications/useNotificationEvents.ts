import { StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { resetToCase } from '../../navigation/resetToCase';
import { navigationRef } from '../../navigation/Stack';
import type { NotificationEvent } from '../../services/push/PushChannel';
import { recordTap } from '../../services/push/recordTap';
import type { NotificationData } from '../../utils/api/pushSchema';
import type { RentCase } from '../../utils/case/caseSchema';
import { useServices } from '../app/useServices';
import { useRefreshOfficialData } from '../officialData/useOfficialData';
import { useRefreshOrders } from '../send/useRefreshOrders';

function findTargetCase(cases: RentCase[], data: NotificationData): RentCase | undefined {
  if (data.type === 'rateDrop') return undefined;
  if (data.type === 'reminder') return cases.find(({ id }) => id === data.caseId);
  return cases.find(({ letters }) =>
    letters.some(({ order }) => order?.mailingId === data.mailingId),
  );
}

/** Refreshes what a push hints at, and opens the case of a tapped notification. */
export function useNotificationEvents(): void {
  const { pushChannel, keyValueStore, caseStore } = useServices();
  const refreshOrders = useRefreshOrders();
  const refreshOfficialData = useRefreshOfficialData();

  function openTarget(data: NotificationData) {
    const rentCase = findTargetCase(caseStore.state.getState().cases, data);
    if (rentCase) resetToCase(rentCase.id);
    else navigationRef.dispatch(StackActions.popTo('Home'));
  }

  const handleEvent = useEffectEvent(async ({ kind, notificationId, data }: NotificationEvent) => {
    // A failed refresh loses nothing, because both also run on each launch and resume.
    void Promise.allSettled([data.type === 'rateDrop' ? refreshOfficialData() : refreshOrders()]);
    if (kind !== 'tapped') return;
    const isNewTap = await recordTap(keyValueStore, notificationId).catch(() => true);
    if (isNewTap) openTarget(data);
  });

  useEffect(
    () => pushChannel.addNotificationListener((event) => void handleEvent(event)),
    [pushChannel],
  );
}
