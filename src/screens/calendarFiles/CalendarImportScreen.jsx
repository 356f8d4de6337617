import {usePreventRemove} from '@react-navigation/native';
import BackButton from '../../components/ui/BackButton.jsx';
import Header from '../../components/ui/Header.jsx';
import Screen from '../../components/ui/Screen.jsx';
import {showToast} from '../../components/ui/toasts.js';
import {t} from '../../locales/i18n.js';
import ImportIntro from './ImportIntro.jsx';
import ImportPreview from './ImportPreview.jsx';
import ImportProgress from './ImportProgress.jsx';
import ImportResult from './ImportResult.jsx';
import {useCalendarImport} from './useCalendarImport.js';

export default function CalendarImportScreen() {
  const {state, chooseFile, cancelReading, confirmImport, revertImport} = useCalendarImport();
  const {step, fraction, fileName, diff, error} = state;
  const isWriting = step === 'importing' || step === 'undoing';

  // Leaving would lose the chance to undo.
  usePreventRemove(isWriting, () => showToast(t('calendarFiles.stillWriting')));

  return (
    <Screen>
      <Header title={t('calendarFiles.importTitle')} leading={<BackButton />} />
      {step === 'intro' && <ImportIntro error={error} onChooseFile={chooseFile} />}
      {step === 'reading' && (
        <ImportProgress step={step} fraction={fraction} onCancel={cancelReading} />
      )}
      {step === 'preview' && (
        <ImportPreview
          fileName={fileName}
          diff={diff}
          onConfirm={confirmImport}
          onChooseFile={chooseFile}
        />
      )}
      {isWriting && <ImportProgress step={step} fraction={fraction} />}
      {step === 'done' && <ImportResult diff={diff} onUndo={revertImport} />}
    </Screen>
  );
}
