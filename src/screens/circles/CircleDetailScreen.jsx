import Cog6ToothIcon from 'react-native-heroicons/outline/esm/Cog6ToothIcon.js';
import SyncIndicator from '../../components/SyncIndicator.jsx';
import BackButton from '../../components/ui/BackButton.jsx';
import Header from '../../components/ui/Header.jsx';
import IconButton from '../../components/ui/IconButton.jsx';
import Screen from '../../components/ui/Screen.jsx';
import {useRecord} from '../../hooks/useRecord.js';
import {t} from '../../locales/i18n.js';
import CircleTabs from './CircleTabs.jsx';
import MissingCircleScreen from './MissingCircleScreen.jsx';
import {useMemberSummary} from './useMemberSummary.js';

/** The route takes `circleId`, and optionally `screen`, the name of the tab to open. */
export default function CircleDetailScreen({navigation, route}) {
  const {circleId} = route.params;
  const circle = useRecord('circles', circleId);
  const memberSummary = useMemberSummary(circleId);

  if (!circle) {
    return <MissingCircleScreen circleId={circleId} />;
  }
  return (
    <Screen>
      <Header
        title={circle.name}
        subtitle={memberSummary}
        leading={<BackButton />}
        actions={
          <IconButton
            icon={Cog6ToothIcon}
            label={t('circles.settings')}
            onPress={() => navigation.navigate('CircleSettings', {circleId})}
          />
        }
      />
      <SyncIndicator />
      <CircleTabs key={circleId} circleId={circleId} />
    </Screen>
  );
}
