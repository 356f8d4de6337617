import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import ArrowPathIcon from 'react-native-heroicons/outline/esm/ArrowPathIcon.js';
import {useSelector} from 'react-redux';
import {isRescheduling} from '../../../functions/shared/requests.js';
import Avatar from '../../components/ui/Avatar.jsx';
import Button from '../../components/ui/Button.jsx';
import ButtonRow from '../../components/ui/ButtonRow.jsx';
import Card from '../../components/ui/Card.jsx';
import InlineMessage from '../../components/ui/InlineMessage.jsx';
import Text from '../../components/ui/Text.jsx';
import {showToast} from '../../components/ui/toasts.js';
import Touchable from '../../components/ui/Touchable.jsx';
import UnsentStatus from '../../components/UnsentStatus.jsx';
import VisibilityChip from '../../components/VisibilityChip.jsx';
import {useDateFormatter, useNowMs} from '../../context/clock.jsx';
import {useMemberNames} from '../../hooks/useMemberNames.js';
import {t} from '../../locales/i18n.js';
import {isAwaitingAnswer, selectConfirmedProposal, selectRequest} from '../../store/requests.js';
import {selectIsOffline} from '../../store/syncStatus.js';
import {selectUserId} from '../../store/users.js';
import {MIN_TOUCH_SIZE, spacing} from '../../theme.js';
import ConflictStatus from './ConflictStatus.jsx';
import RequestProgress from './RequestProgress.jsx';
import {useAnswerActions} from './useAnswerActions.jsx';

/** A request that can be answered in place. `showsCircle` adds the circle's chip, for lists across circles. */
export default function RequestCard({request: storedRequest, showsCircle}) {
  const navigation = useNavigation();
  const nowMs = useNowMs();
  const request =
    useSelector(state => selectRequest(state, storedRequest.id, nowMs)) ?? storedRequest;
  const userId = useSelector(selectUserId);
  const confirmedProposal = useSelector(state => selectConfirmedProposal(state, request));
  const {formatSpan} = useDateFormatter();
  const {getName} = useMemberNames(request.circleId);
  const isOffline = useSelector(selectIsOffline);
  // An answered card leaves Home, so a toast acknowledges the answer. Offline, the card stays and shows its status.
  const {handleConfirm, handleCounter, handleDecline} = useAnswerActions(request, {
    onAnswer: answer => !isOffline && showToast(t(`requests.ownAnswer.${answer}`)),
  });
  const proposal = request.currentProposal;
  const isUnanswered = isAwaitingAnswer(request, userId, nowMs);

  return (
    <Card>
      <Touchable
        style={styles.summary}
        onPress={() => navigation.navigate('RequestDetail', {requestId: request.id})}>
        <Avatar userId={proposal.authorId} name={getName(proposal.authorId)} />
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <Text variant="heading" numberOfLines={2} style={styles.title}>
              {request.title}
            </Text>
            {showsCircle && <VisibilityChip circleId={request.circleId} />}
          </View>
          <Text variant="caption" color="textMuted" numberOfLines={3}>
            {[formatSpan(proposal), proposal.place].filter(Boolean).join(' · ')}
          </Text>
        </View>
      </Touchable>
      {isRescheduling(request) && confirmedProposal && (
        <InlineMessage icon={ArrowPathIcon}>
          {t('requests.reschedule.summary', {time: formatSpan(confirmedProposal)})}
        </InlineMessage>
      )}
      {isUnanswered && <ConflictStatus proposal={proposal} requestId={request.id} />}
      {isUnanswered ? (
        <ButtonRow>
          <Button isCompact label={t('requests.confirm')} onPress={handleConfirm} />
          <Button
            isCompact
            variant="secondary"
            label={t('requests.counter')}
            onPress={handleCounter}
          />
          <Button
            isCompact
            variant="secondary"
            label={t('requests.decline')}
            onPress={handleDecline}
          />
        </ButtonRow>
      ) : (
        <RequestProgress request={request} />
      )}
      <UnsentStatus record={request} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    paddingBottom: 2,
  },
  title: {flexGrow: 1, flexShrink: 1},
});
