import {useEffect, useRef} from 'react';
import ArrowUpOnSquareIcon from 'react-native-heroicons/outline/esm/ArrowUpOnSquareIcon.js';
import CheckIcon from 'react-native-heroicons/outline/esm/CheckIcon.js';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/esm/ExclamationTriangleIcon.js';
import Banner from '../../components/ui/Banner.jsx';
import Button from '../../components/ui/Button.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import Footer from '../../components/ui/Footer.jsx';
import ScrollContent from '../../components/ui/ScrollContent.jsx';
import {useIsLocked} from '../../context/appLock.js';
import {usePlatform} from '../../context/platform.js';
import {useServerAction} from '../../hooks/useServerAction.js';
import {t} from '../../locales/i18n.js';
import {formatByteCount} from './useExport.js';

/** Opens the share sheet for a complete export. For an incomplete one, it first says what is missing. */
export default function ExportResult({zipFile, onRetry}) {
  const {path, byteCount, unsentCount, missingImageCount} = zipFile;
  const {appState, share} = usePlatform();
  const isLocked = useIsLocked();
  const hasSharedRef = useRef(false);
  const {mutate: shareZip} = useServerAction(() =>
    share.shareFile({path, mimeType: 'application/zip'}),
  );
  const warnings = [
    missingImageCount > 0 && t('account.missingImages', {count: missingImageCount}),
    unsentCount > 0 && t('account.unsentChanges', {count: unsentCount}),
  ].filter(Boolean);
  const isComplete = warnings.length === 0;

  useEffect(() => {
    // The system draws the share sheet above the app lock.
    if (isComplete && !isLocked && appState.getState() === 'active' && !hasSharedRef.current) {
      hasSharedRef.current = true;
      shareZip();
    }
  }, [appState, isComplete, isLocked, shareZip]);

  return (
    <>
      <ScrollContent>
        {warnings.map(message => (
          <Banner key={message} icon={ExclamationTriangleIcon} color="amber" message={message} />
        ))}
        <EmptyState
          icon={CheckIcon}
          color="teal"
          title={t('account.exportReadyTitle')}
          message={t('account.exportReadyMessage', {size: formatByteCount(byteCount)})}
        />
      </ScrollContent>
      <Footer>
        <Button
          icon={ArrowUpOnSquareIcon}
          label={t('account.shareExport')}
          onPress={() => shareZip()}
        />
        {!isComplete && (
          <Button variant="secondary" label={t('account.exportAgain')} onPress={onRetry} />
        )}
      </Footer>
    </>
  );
}
