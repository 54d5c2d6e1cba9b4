import { useTranslation } from 'react-i18next';
import type { Schemas } from '../api/types';
import { showToast } from '../components/ui';
import { useServices } from '../services';
import { getOperatorUrl, PHONE_URL_PREFIX } from '../utils/operatorUrl';

interface Links {
  openUrl: (url: string) => Promise<void>;
  /** Opens `getOperatorUrl(operator)`, or the operator's site when its app is not installed. */
  openOperator: (operator: Schemas['Operator']) => Promise<void>;
  shareText: (text: string) => Promise<void>;
}

/** Opens external links and the share sheet. A failure shows a toast and never rejects. */
export function useLinks(): Links {
  const { t } = useTranslation();
  const { links } = useServices();

  function showFailure(url: string): void {
    const message = url.startsWith(PHONE_URL_PREFIX)
      ? t('errors.call', { phone: url.slice(PHONE_URL_PREFIX.length) })
      : t('errors.link');

    showToast({ message, isError: true });
  }

  function openUrl(url: string): Promise<void> {
    return links.openUrl(url).catch(() => showFailure(url));
  }

  async function openOperator(operator: Schemas['Operator']): Promise<void> {
    const url = getOperatorUrl(operator);
    const { webUrl } = operator;

    if (url && webUrl && url !== webUrl) {
      await links.openUrl(url).catch(() => openUrl(webUrl));
    } else if (url) {
      await openUrl(url);
    }
  }

  function shareText(text: string): Promise<void> {
    return links
      .shareText(text)
      .catch(() => showToast({ message: t('errors.share'), isError: true }));
  }

  return { openUrl, openOperator, shareText };
}
