import CalendarDaysIcon from 'react-native-heroicons/outline/esm/CalendarDaysIcon.js';
import CloudIcon from 'react-native-heroicons/outline/esm/CloudIcon.js';
import ComputerDesktopIcon from 'react-native-heroicons/outline/esm/ComputerDesktopIcon.js';
import EnvelopeIcon from 'react-native-heroicons/outline/esm/EnvelopeIcon.js';
import Button from '../../components/ui/Button.jsx';
import ErrorMessage from '../../components/ui/ErrorMessage.jsx';
import Footer from '../../components/ui/Footer.jsx';
import IntroBlock from '../../components/ui/IntroBlock.jsx';
import ScrollContent from '../../components/ui/ScrollContent.jsx';
import {t} from '../../locales/i18n.js';
import {formatError} from '../../locales/phrases.js';
import FactList from '../settings/FactList.jsx';

const SOURCES = [
  {key: 'google', icon: CloudIcon, color: 'blue'},
  {key: 'apple', icon: ComputerDesktopIcon, color: 'rose'},
  {key: 'other', icon: EnvelopeIcon, color: 'teal'},
];

export default function ImportIntro({error, onChooseFile}) {
  return (
    <>
      <ScrollContent>
        <IntroBlock icon={CalendarDaysIcon} color="violet" message={t('calendarFiles.intro')} />
        <FactList keyPrefix="calendarFiles.sources" facts={SOURCES} />
      </ScrollContent>
      <Footer>
        <ErrorMessage message={error && formatError(error)} />
        <Button label={t('calendarFiles.chooseFile')} onPress={onChooseFile} />
      </Footer>
    </>
  );
}
