import { useTranslation } from '@/lib/i18n';
import { useServices } from '@/services/context';

type LegalPage = 'terms' | 'privacy';

export function useOpenLegalPage(): (page: LegalPage) => void {
  const { api, links, reportError } = useServices();
  const { locale } = useTranslation();
  return (page) => {
    links.openPage(`${api.baseUrl}/${page}?lang=${locale}`).catch(reportError);
  };
}
