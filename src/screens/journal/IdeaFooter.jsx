import {useNavigation} from '@react-navigation/native';
import CalendarIcon from 'react-native-heroicons/outline/esm/CalendarIcon.js';
import PaperAirplaneIcon from 'react-native-heroicons/outline/esm/PaperAirplaneIcon.js';
import {useSelector} from 'react-redux';
import Button from '../../components/ui/Button.jsx';
import Footer from '../../components/ui/Footer.jsx';
import {summarizeNote} from '../../domain/notes.js';
import {t} from '../../locales/i18n.js';
import {selectCircles} from '../../store/circles.js';

function getFormTexts(note) {
  const {title} = summarizeNote(note);
  const body = note.body.trim();
  return {title, note: body === title ? '' : body};
}

/**
 * Opens a plan request with the idea's text, or a new event for a user without circles. A shared idea's request goes to
 * the same `circleId`.
 */
export default function IdeaFooter({note, circleId}) {
  const navigation = useNavigation();
  const hasCircles = useSelector(selectCircles).length > 0;
  return (
    <Footer>
      {hasCircles ? (
        <Button
          variant="secondary"
          icon={PaperAirplaneIcon}
          label={t('journal.suggestPlan')}
          onPress={() => navigation.navigate('RequestForm', {circleId, ...getFormTexts(note)})}
        />
      ) : (
        <Button
          variant="secondary"
          icon={CalendarIcon}
          label={t('journal.addToCalendar')}
          onPress={() => navigation.navigate('EventForm', getFormTexts(note))}
        />
      )}
    </Footer>
  );
}
