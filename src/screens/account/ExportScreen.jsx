import {usePreventRemove} from '@react-navigation/native';
import ArchiveBoxArrowDownIcon from 'react-native-heroicons/outline/esm/ArchiveBoxArrowDownIcon.js';
import DocumentTextIcon from 'react-native-heroicons/outline/esm/DocumentTextIcon.js';
import PhotoIcon from 'react-native-heroicons/outline/esm/PhotoIcon.js';
import UsersIcon from 'react-native-heroicons/outline/esm/UsersIcon.js';
import BackButton from '../../components/ui/BackButton.jsx';
import Button from '../../components/ui/Button.jsx';
import ErrorMessage from '../../components/ui/ErrorMessage.jsx';
import Footer from '../../components/ui/Footer.jsx';
import Header from '../../components/ui/Header.jsx';
import IntroBlock from '../../components/ui/IntroBlock.jsx';
import Screen from '../../components/ui/Screen.jsx';
import ScrollContent from '../../components/ui/ScrollContent.jsx';
import {useOverlays} from '../../hooks/useOverlays.jsx';
import {t} from '../../locales/i18n.js';
import {formatError} from '../../locales/phrases.js';
import {getErrorReason} from '../../utils/errors.js';
import FactList from '../settings/FactList.jsx';
import ExportProgress from './ExportProgress.jsx';
import ExportResult from './ExportResult.jsx';
import {useExport} from './useExport.js';

const EXPORT_FACTS = [
  {key: 'records', icon: DocumentTextIcon, color: 'blue'},
  {key: 'images', icon: PhotoIcon, color: 'rose'},
  {key: 'otherMembers', icon: UsersIcon, color: 'teal'},
];

function formatExportError(error) {
  return getErrorReason(error) === 'unknown' ? t('errors.export-failed') : formatError(error);
}

export default function ExportScreen({navigation}) {
  const {progress, zipFile, error, startExport, cancelExport} = useExport();
  const {askConfirmation} = useOverlays();

  usePreventRemove(Boolean(progress), async ({data}) => {
    const isConfirmed = await askConfirmation({
      title: t('account.stopExportTitle'),
      message: t('account.stopExportMessage'),
      confirmLabel: t('account.stopExport'),
      cancelLabel: t('account.keepExporting'),
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });

  return (
    <Screen>
      <Header title={t('account.exportTitle')} leading={<BackButton />} />
      {zipFile && <ExportResult zipFile={zipFile} onRetry={startExport} />}
      {progress && (
        <>
          <ScrollContent>
            <ExportProgress progress={progress} />
          </ScrollContent>
          <Footer>
            <Button variant="secondary" label={t('account.stopExport')} onPress={cancelExport} />
          </Footer>
        </>
      )}
      {!zipFile && !progress && (
        <>
          <ScrollContent>
            <IntroBlock
              icon={ArchiveBoxArrowDownIcon}
              color="blue"
              message={t('account.exportMessage')}
            />
            <FactList keyPrefix="account.exportFacts" facts={EXPORT_FACTS} />
          </ScrollContent>
          <Footer>
            <ErrorMessage message={error && formatExportError(error)} />
            <Button
              label={t(error ? 'common.retry' : 'account.startExport')}
              onPress={startExport}
            />
          </Footer>
        </>
      )}
    </Screen>
  );
}
