import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../components/layout/Toast';
import { resetToCase } from '../../navigation/resetToCase';
import type { RentCase } from '../../utils/case/caseSchema';
import { findOrderedVersion } from '../../utils/orders/letterVersions';
import { useServices } from '../app/useServices';

export function useOpenPaymentPage(): (checkoutUrl: string) => void {
  const { t } = useTranslation();
  const { paymentPage } = useServices();
  const showToast = useShowToast();
  return (checkoutUrl) => {
    paymentPage
      .openPage(checkoutUrl)
      .catch(() => showToast({ tone: 'error', text: t('send.payment.openFailed') }));
  };
}

/** Leaves for Case Detail as soon as any version of the letter is paid, and returns whether one is. */
export function useLeaveWhenPaid(rentCase: RentCase, letterId: string): boolean {
  const { device, paymentPage } = useServices();
  const isFocused = useIsFocused();
  const isPaid = findOrderedVersion(rentCase, letterId)?.order.paymentStatus === 'paid';
  useEffect(() => {
    if (!isPaid || !isFocused) return;
    void paymentPage.closePage();
    device.playSuccessHaptic();
    resetToCase(rentCase.id);
  }, [device, isFocused, isPaid, paymentPage, rentCase.id]);
  return isPaid;
}
