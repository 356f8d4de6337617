import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {getParticipantIdsByAnswer, getRequestState} from '../../../functions/shared/requests.js';
import Chip from '../../components/ui/Chip.jsx';
import {useNowMs} from '../../context/clock.jsx';
import {t} from '../../locales/i18n.js';
import {isAbsentFromPlan} from '../../store/requests.js';
import {selectUserId} from '../../store/users.js';
import {spacing} from '../../theme.js';
import MemberAvatars from './MemberAvatars.jsx';
import {formatConfirmedCount, REQUEST_STATE_COLORS} from './requestPresentation.js';

/** The state of `request`, beside those who have confirmed or are going. */
export default function RequestProgress({request}) {
  const state = getRequestState(request, useNowMs());
  const ownUserId = useSelector(selectUserId);
  const isAbsent = state === 'confirmed' && isAbsentFromPlan(request, ownUserId);
  const userIds =
    {open: getParticipantIdsByAnswer(request, 'confirm'), confirmed: request.attendeeIds}[state] ??
    [];

  return (
    <View style={styles.row}>
      {isAbsent ? (
        <Chip label={t('requests.notAttending')} />
      ) : (
        <Chip
          color={REQUEST_STATE_COLORS[state]}
          label={state === 'open' ? formatConfirmedCount(request) : t(`requests.state.${state}`)}
        />
      )}
      <MemberAvatars circleId={request.circleId} userIds={userIds} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
});
