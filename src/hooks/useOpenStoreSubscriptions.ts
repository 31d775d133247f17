import { useServices } from '@/services/context';

export function useOpenStoreSubscriptions(): () => void {
  const { links, reportError } = useServices();
  return () => {
    links.openStoreSubscriptions().catch(reportError);
  };
}
