import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useOnResume } from '../app/useOnResume';
import { useServices } from '../app/useServices';

const queryKey = ['notificationPermission'];

/** `permission` is undefined until the system has answered. */
export function useNotificationPermission() {
  const { pushChannel, device } = useServices();
  const queryClient = useQueryClient();
  const { data: permission, refetch } = useQuery({
    queryKey,
    queryFn: () => pushChannel.getPermission(),
    staleTime: Infinity,
  });
  // The user may have come back from the system settings.
  useOnResume(() => void refetch({ cancelRefetch: false }));

  /** Shows the system prompt unless the user has decided. */
  async function requestPermission() {
    queryClient.setQueryData(queryKey, await pushChannel.requestPermission());
  }

  function enableNotifications() {
    void (permission === 'denied' ? device.openSystemSettings() : requestPermission());
  }

  return { permission, requestPermission, enableNotifications };
}
