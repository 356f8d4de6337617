import {useCallback} from 'react';
import {showErrorToast} from '../components/ui/toasts.js';
import {usePlatform} from '../context/platform.js';
import {t} from '../locales/i18n.js';

export function useOpenLink() {
  const {links} = usePlatform();
  return useCallback(
    async url => {
      const {status} = await links.openUrl(url);
      if (status !== 'success') {
        showErrorToast(t('common.linkUnavailable'));
      }
    },
    [links],
  );
}
