import ArchiveBoxArrowDownIcon from 'react-native-heroicons/outline/esm/ArchiveBoxArrowDownIcon.js';
import ProgressState from '../../components/ui/ProgressState.jsx';
import {t} from '../../locales/i18n.js';

/** The part of the bar that each step fills. */
const STEP_RANGES = {records: [0.05, 0.2], images: [0.2, 0.9], archive: [0.9, 1]};

export default function ExportProgress({progress: {step, fraction}}) {
  const [start, end] = STEP_RANGES[step];
  return (
    <ProgressState
      icon={ArchiveBoxArrowDownIcon}
      color="blue"
      title={t('account.exportingTitle')}
      message={t('account.exportingMessage')}
      fraction={start + fraction * (end - start)}
      label={t(`account.exportSteps.${step}`)}
    />
  );
}
