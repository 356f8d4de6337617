import {useQuery} from '@tanstack/react-query';
import FaceSmileIcon from 'react-native-heroicons/outline/esm/FaceSmileIcon.js';
import FingerPrintIcon from 'react-native-heroicons/outline/esm/FingerPrintIcon.js';
import {usePlatform} from '../../context/platform.js';
import {t} from '../../locales/i18n.js';

const FINGERPRINT_TYPES = ['TouchID', 'Fingerprint'];

/** Returns the phone's biometric method as `{name, icon, prompt}`, or null if none is enrolled. */
export function useBiometrics() {
  const {biometrics} = usePlatform();
  const {data: type} = useQuery({
    queryKey: ['biometricType'],
    queryFn: () => biometrics.getType(),
    gcTime: 0,
  });
  if (!type) {
    return null;
  }
  const name = t(`lock.biometricNames.${type}`);
  return {
    name,
    icon: FINGERPRINT_TYPES.includes(type) ? FingerPrintIcon : FaceSmileIcon,
    prompt: {promptTitle: t('lock.promptTitle'), cancelLabel: t('lock.usePin')},
  };
}
