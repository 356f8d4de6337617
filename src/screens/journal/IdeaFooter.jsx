import {useNavigation} from '@react-navigation/native';
import PaperAirplaneIcon from 'react-native-heroicons/outline/esm/PaperAirplaneIcon.js';
import Button from '../../components/ui/Button.jsx';
import Footer from '../../components/ui/Footer.jsx';
import {summarizeNote} from '../../domain/notes.js';
import {t} from '../../locales/i18n.js';

/** Opens a plan request with the idea's text. A shared idea's request goes to the same `circleId`. */
export default function IdeaFooter({note, circleId}) {
  const navigation = useNavigation();

  function openRequestForm() {
    const {title} = summarizeNote(note);
    const body = note.body.trim();
    navigation.navigate('RequestForm', {circleId, title, note: body === title ? '' : body});
  }

  return (
    <Footer>
      <Button
        variant="secondary"
        icon={PaperAirplaneIcon}
        label={t('journal.suggestPlan')}
        onPress={openRequestForm}
      />
    </Footer>
  );
}
