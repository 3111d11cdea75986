import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';

import { useTranslation } from '../../i18n';
import { showToast } from './Toast';

interface LinkOpener {
  openInBrowser(url: string): void;
  /** Lets the system pass an SBP link to a bank's app, which the in-app browser may not do. */
  openInSystem(url: string): void;
}

export function useLinkOpener(): LinkOpener {
  const t = useTranslation();
  const reportFailure = (): void => showToast(t.common.linkFailed, 'danger');
  return {
    openInBrowser: (url) => void openBrowserAsync(url).catch(reportFailure),
    openInSystem: (url) => void openURL(url).catch(reportFailure),
  };
}
