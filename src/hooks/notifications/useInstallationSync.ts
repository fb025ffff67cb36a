import { useMutation, useMutationState } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import { useFormat } from '../../locales/useFormat';
import { isMailingPushExpected, syncInstallation } from '../../services/push/syncInstallation';
import type { DevicePushToken } from '../../utils/api/pushSchema';
import { useOnResume } from '../app/useOnResume';
import { useServices } from '../app/useServices';
import { useSettings } from '../app/useSettings';
import { useToday } from '../app/useToday';
import { useNotificationPermission } from './useNotificationPermission';

const RETRY_DELAY_MS = 30_000;
const mutationKey = ['installation'];

/** Uploads the token on launch and after each change, and retries a failure. */
export function useInstallationSync(): void {
  const services = useServices();
  const { language } = useFormat();
  const { permission } = useNotificationPermission();
  const { isRateAlertEnabled } = useSettings().settings;
  const today = useToday();
  const hasMailing = useStore(services.caseStore.state, ({ cases }) =>
    isMailingPushExpected(cases, today),
  );
  const isLaunchRef = useRef(true);
  const { mutate, error } = useMutation({
    mutationKey,
    // A finite value would poll on a timer for as long as a replaced attempt waits for its token.
    gcTime: Infinity,
    mutationFn: (pushToken: DevicePushToken | void) => {
      const isForced = isLaunchRef.current;
      isLaunchRef.current = false;
      return syncInstallation(services, { language, isForced, ...(pushToken && { pushToken }) });
    },
  });

  useEffect(() => {
    if (permission) mutate();
  }, [mutate, permission, language, isRateAlertEnabled, hasMailing]);
  useEffect(() => services.pushChannel.addTokenListener(mutate), [services, mutate]);
  useEffect(() => {
    if (!error) return;
    const timer = setTimeout(() => mutate(), RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [error, mutate]);
  useOnResume(() => mutate());
}

/** True while the last attempt to update the server has failed. */
export function useHasInstallationSyncFailed(): boolean {
  const statuses = useMutationState({
    filters: { mutationKey },
    select: (mutation) => mutation.state.status,
  });
  return statuses.at(-1) === 'error';
}
