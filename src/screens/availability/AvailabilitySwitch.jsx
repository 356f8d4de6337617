import ClockIcon from 'react-native-heroicons/outline/esm/ClockIcon.js';
import {useSelector} from 'react-redux';
import {getMembershipId} from '../../../functions/shared/collections.js';
import RowGroup from '../../components/ui/RowGroup.jsx';
import SwitchRow from '../../components/ui/SwitchRow.jsx';
import {useSession} from '../../context/session.js';
import {useRecord} from '../../hooks/useRecord.js';
import {t} from '../../locales/i18n.js';
import {setAvailabilityShared} from '../../services/availability.js';
import {selectIsLoading, selectIsOffline} from '../../store/syncStatus.js';

/** A card that turns the sharing of the user's busy times with `circleId` on and off. */
export default function AvailabilitySwitch({circleId}) {
  const session = useSession();
  const record = useRecord('availability', getMembershipId(circleId, session.userId));
  const isLoading = useSelector(state => selectIsLoading(state, 'availability'));
  const isStillVisible = useSelector(selectIsOffline) && record?.unsentUnshareCircleId;
  return (
    <RowGroup>
      <SwitchRow
        icon={ClockIcon}
        title={t('availability.switchTitle')}
        subtitle={t(isStillVisible ? 'availability.stillVisible' : 'availability.switchHint')}
        value={Boolean(record?.circleId)}
        disabled={isLoading}
        onValueChange={isShared => setAvailabilityShared(session, circleId, isShared)}
      />
    </RowGroup>
  );
}
