import {useSelector} from 'react-redux';
import UnavailableScreen from '../../components/UnavailableScreen.jsx';
import BackButton from '../../components/ui/BackButton.jsx';
import Header from '../../components/ui/Header.jsx';
import Screen from '../../components/ui/Screen.jsx';
import ScrollContent from '../../components/ui/ScrollContent.jsx';
import Skeleton from '../../components/ui/Skeleton.jsx';
import {t} from '../../locales/i18n.js';
import {selectMembership} from '../../store/circles.js';

/** Stands in for a circle's screen while the circle loads, or after the user has lost access to it. */
export default function MissingCircleScreen({circleId}) {
  const membership = useSelector(state => selectMembership(state, circleId, state.userId));

  if (membership?.status !== 'active') {
    return (
      <UnavailableScreen
        headerTitle={t('circles.circle')}
        title={t('circles.unavailableTitle')}
        message={t('circles.unavailableMessage')}
      />
    );
  }
  return (
    <Screen>
      <Header title={t('circles.circle')} leading={<BackButton />} />
      <ScrollContent>
        <Skeleton />
      </ScrollContent>
    </Screen>
  );
}
