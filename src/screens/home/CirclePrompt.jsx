import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import UserGroupIcon from 'react-native-heroicons/outline/esm/UserGroupIcon.js';
import {useSelector} from 'react-redux';
import Button from '../../components/ui/Button.jsx';
import PromptCard from '../../components/ui/PromptCard.jsx';
import Text from '../../components/ui/Text.jsx';
import Touchable from '../../components/ui/Touchable.jsx';
import {t} from '../../locales/i18n.js';
import {selectHasNoCircles} from '../../store/circles.js';
import {MIN_TOUCH_SIZE} from '../../theme.js';

/** Invites a user without circles to create or join one. */
export default function CirclePrompt() {
  const navigation = useNavigation();
  const hasNoCircles = useSelector(selectHasNoCircles);
  if (!hasNoCircles) {
    return null;
  }
  return (
    <>
      <PromptCard
        icon={UserGroupIcon}
        color="rose"
        title={t('circles.emptyTitle')}
        message={t('circles.emptyMessage')}>
        <Button
          variant="secondary"
          label={t('circles.createFirst')}
          onPress={() => navigation.navigate('CircleForm')}
        />
      </PromptCard>
      <Touchable style={styles.joinLink} onPress={() => navigation.navigate('JoinCircle')}>
        <Text color="textMuted" align="center">
          {t('home.invited')} <Text variant="bodyStrong">{t('circles.join')}</Text>
        </Text>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  joinLink: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
});
