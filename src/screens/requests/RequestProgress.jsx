import {StyleSheet, View} from 'react-native';
import {getParticipantIdsByAnswer, getRequestState} from '../../../functions/shared/requests.js';
import AvatarStack from '../../components/ui/AvatarStack.jsx';
import Chip from '../../components/ui/Chip.jsx';
import {useNowMs} from '../../context/clock.jsx';
import {useMemberNames} from '../../hooks/useMemberNames.js';
import {t} from '../../locales/i18n.js';
import {spacing} from '../../theme.js';
import {formatConfirmedCount, REQUEST_STATE_COLORS} from './requestPresentation.js';

/** The state of `request`, beside those who have confirmed or are going. */
export default function RequestProgress({request}) {
  const state = getRequestState(request, useNowMs());
  const {getName} = useMemberNames(request.circleId);
  const userIds =
    {open: getParticipantIdsByAnswer(request, 'confirm'), confirmed: request.attendeeIds}[state] ??
    [];

  return (
    <View style={styles.row}>
      <Chip
        color={REQUEST_STATE_COLORS[state]}
        label={state === 'open' ? formatConfirmedCount(request) : t(`requests.state.${state}`)}
      />
      <AvatarStack members={userIds.map(userId => ({userId, displayName: getName(userId)}))} />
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
