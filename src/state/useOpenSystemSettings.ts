import { useMutation } from '@tanstack/react-query';

import { useShowNotice } from './useNotice';
import { useServices } from './useServices';

/**
 * Returns a function that opens the app's page in the system settings. A failure shows a notice.
 */
export function useOpenSystemSettings(): () => void {
  const services = useServices();
  const showNotice = useShowNotice();
  return useMutation({
    mutationFn: () => services.openSystemSettings(),
    onError: () =>
      showNotice({
        type: 'error',
        message: 'Settings didn’t open. Open it from your home screen.',
      }),
  }).mutate;
}
