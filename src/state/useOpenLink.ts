import { useMutation } from '@tanstack/react-query';

import { useShowNotice } from './useNotice';
import { useServices } from './useServices';

/**
 * Returns a function that opens `url` outside the app. Offline or on failure, it shows a notice.
 */
export function useOpenLink(): (url: string) => void {
  const services = useServices();
  const showNotice = useShowNotice();
  return useMutation({
    mutationFn: async (url: string) => {
      if (await services.isOnline()) await services.openUrl(url);
      else showNotice({ type: 'error', message: 'Not available offline' });
    },
    onError: () => showNotice({ type: 'error', message: 'That link didn’t open. Try again.' }),
  }).mutate;
}
