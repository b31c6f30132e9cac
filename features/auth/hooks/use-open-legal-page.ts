import { useOpenUrl } from '@/shared/components';
import { useServices } from '@/shared/services';

/** Returns a function that opens the server's terms or privacy page in the browser. */
export function useOpenLegalPage() {
  const { apiUrl } = useServices();
  const openUrl = useOpenUrl();
  return (page: 'terms' | 'privacy') => openUrl(`${apiUrl}/${page}`);
}
