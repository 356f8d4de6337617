import {useNavigation} from '@react-navigation/native';
import EyeIcon from 'react-native-heroicons/outline/esm/EyeIcon.js';
import InformationCircleIcon from 'react-native-heroicons/outline/esm/InformationCircleIcon.js';
import NoSymbolIcon from 'react-native-heroicons/outline/esm/NoSymbolIcon.js';
import ShieldCheckIcon from 'react-native-heroicons/outline/esm/ShieldCheckIcon.js';
import {useSelector} from 'react-redux';
import SelectRow from '../../components/form/SelectRow.jsx';
import Row from '../../components/ui/Row.jsx';
import RowGroup from '../../components/ui/RowGroup.jsx';
import {useSession} from '../../context/session.js';
import {useFocusedSelector} from '../../hooks/useFocusedSelector.js';
import {t} from '../../locales/i18n.js';
import {setDefaultCircle} from '../../services/profile.js';
import {selectActiveBlocks} from '../../store/blocks.js';
import {selectCircles, selectDefaultCircleId} from '../../store/circles.js';
import {selectSharedItemCount} from '../../store/sharedItems.js';

export default function SharingSettings() {
  const navigation = useNavigation();
  const session = useSession();
  const circles = useSelector(selectCircles);
  const defaultCircleId = useSelector(selectDefaultCircleId);
  const sharedCount = useFocusedSelector(selectSharedItemCount);
  const blockCount = useSelector(state => selectActiveBlocks(state).length);

  return (
    <RowGroup>
      <SelectRow
        icon={EyeIcon}
        title={t('settings.defaultVisibility')}
        value={defaultCircleId}
        values={[null, ...circles.map(circle => circle.id)]}
        formatValue={circleId =>
          circles.find(circle => circle.id === circleId)?.name ?? t('visibility.private')
        }
        onChange={circleId => setDefaultCircle(session, circleId)}
      />
      <Row
        icon={ShieldCheckIcon}
        title={t('sharedItems.title')}
        value={sharedCount > 0 && t('sharedItems.itemCount', {count: sharedCount})}
        onPress={() => navigation.navigate('SharedItems')}
      />
      <Row
        icon={NoSymbolIcon}
        title={t('settings.blockedMembers')}
        value={blockCount > 0 ? String(blockCount) : t('common.none')}
        onPress={() => navigation.navigate('BlockedMembers')}
      />
      <Row
        icon={InformationCircleIcon}
        title={t('settings.guide.title')}
        onPress={() => navigation.navigate('PrivacyGuide')}
      />
    </RowGroup>
  );
}
