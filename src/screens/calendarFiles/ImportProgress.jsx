import CalendarDaysIcon from 'react-native-heroicons/outline/esm/CalendarDaysIcon.js';
import Button from '../../components/ui/Button.jsx';
import Footer from '../../components/ui/Footer.jsx';
import ProgressState from '../../components/ui/ProgressState.jsx';
import ScrollContent from '../../components/ui/ScrollContent.jsx';
import {t} from '../../locales/i18n.js';

export default function ImportProgress({step, fraction, onCancel}) {
  return (
    <>
      <ScrollContent>
        <ProgressState
          icon={CalendarDaysIcon}
          color="violet"
          title={t(`calendarFiles.steps.${step}.title`)}
          message={t(`calendarFiles.steps.${step}.message`)}
          fraction={fraction}
          label={t('calendarFiles.percentDone', {percent: Math.round(fraction * 100)})}
        />
      </ScrollContent>
      {onCancel && (
        <Footer>
          <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
        </Footer>
      )}
    </>
  );
}
