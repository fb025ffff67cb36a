import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useFormat } from '../../locales/useFormat';
import { freezeLetter } from '../../services/orders/freezeLetter';
import { prepareCheckout } from '../../services/orders/prepareCheckout';
import { assertOnline } from '../../services/server/assertOnline';
import { ApiError } from '../../utils/api/ApiError';
import type { Order } from '../../utils/api/orderSchema';
import { getZurichDate } from '../../utils/dates/zurichTime';
import { isRateStale } from '../../utils/officialData/publicationSchedule';
import { findOrderProblem, getErrorProblem } from '../../utils/orders/sendProblem';
import { getSendReadiness } from '../../utils/orders/sendReadiness';
import type { LetterKind } from '../../utils/prices';
import { useServices } from '../app/useServices';
import { usePrepareNotifications } from '../notifications/usePrepareNotifications';
import { useOfficialData, useRefreshOfficialData } from '../officialData/useOfficialData';
import { getDraftPdfQuery } from './usePdf';

interface LetterOrder {
  caseId: string;
  letterId: string;
  kind: LetterKind;
  isRegistered: boolean;
}

/** Takes a letter from the preview to its payment page. `onCheckoutReady` runs only while mounted. */
export function usePayAndSend(
  { caseId, ...letter }: LetterOrder,
  onCheckoutReady: (checkoutUrl: string) => void,
) {
  const services = useServices();
  const queryClient = useQueryClient();
  const { language } = useFormat();
  const knownOfficialData = useOfficialData();
  const refreshOfficialData = useRefreshOfficialData();
  const prepareNotifications = usePrepareNotifications();

  /** Resolves to null if the refreshed figures or the date call for another step first. */
  async function orderLetter(): Promise<Order | null> {
    await assertOnline(services.device);
    const isRequest = letter.kind === 'request';
    const officialData = isRequest ? await refreshOfficialData() : knownOfficialData;
    const now = services.clock.getNow();
    if (isRequest && isRateStale(officialData.rateHistory, now)) {
      throw new ApiError('rateStale', 'rateHistory lacks the row of the last publication day');
    }

    const today = getZurichDate(now);
    const rentCase = services.caseStore.findCase(caseId);
    if (!rentCase || getSendReadiness(rentCase, letter.kind, officialData, today) !== 'ready') {
      return null;
    }
    const frozenLetter = await freezeLetter(services, {
      ...letter,
      rentCase,
      letterDate: today,
      renderPdf: async (content) =>
        (await queryClient.ensureQueryData(getDraftPdfQuery(services, caseId, content))).bytes,
    });
    const order = await prepareCheckout(services, caseId, frozenLetter, language);
    if (order.checkoutUrl) await prepareNotifications();
    return order;
  }

  const { mutate, reset, isPending, data, error } = useMutation({
    mutationFn: orderLetter,
    // Two runs for one letter never overlap, even after the preview was left and reopened.
    scope: { id: letter.letterId },
  });

  return {
    isPreparing: isPending,
    problem: error ? getErrorProblem(error) : data && findOrderProblem(data),
    dismissProblem: reset,
    // After a double tap, only the last call's `onSuccess` runs.
    startPayAndSend: () =>
      mutate(undefined, {
        onSuccess: (order) => order?.checkoutUrl && onCheckoutReady(order.checkoutUrl),
      }),
  };
}
