import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {getRequestState} from '../../../functions/shared/requests.js';
import {toWallClock} from '../../../functions/shared/timeZones.js';
import Avatar from '../../components/ui/Avatar.jsx';
import Chip from '../../components/ui/Chip.jsx';
import RowGroup from '../../components/ui/RowGroup.jsx';
import SectionHeader from '../../components/ui/SectionHeader.jsx';
import Text from '../../components/ui/Text.jsx';
import {useDateFormatter, useNowMs, useRegion} from '../../context/clock.jsx';
import {useMemberNames} from '../../hooks/useMemberNames.js';
import {t} from '../../locales/i18n.js';
import {selectExplainedDeclines, selectProposals} from '../../store/requests.js';
import {spacing} from '../../theme.js';

function ProposalRow({
  proposal,
  titleKey,
  showsNote,
  declines,
  isCurrent,
  isAgreed,
  isRequestOpen,
}) {
  const {timeZone} = useRegion();
  const {formatRelativeDate, formatSpan} = useDateFormatter();
  const {getLabel, getName} = useMemberNames(proposal.circleId);

  return (
    <View style={styles.row}>
      <Avatar userId={proposal.authorId} name={getName(proposal.authorId)} size={36} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Text variant="bodyStrong" style={styles.text}>
            {t(titleKey, {
              name: getLabel(proposal.authorId),
            })}
          </Text>
          {(isCurrent && isRequestOpen) || isAgreed ? (
            <Chip
              label={t(isAgreed ? 'requests.agreed' : 'requests.current')}
              color={isAgreed ? 'success' : 'teal'}
            />
          ) : (
            <Text variant="caption" color="textMuted">
              {formatRelativeDate(toWallClock(proposal.createdAt, timeZone).date, 'dayMonth')}
            </Text>
          )}
        </View>
        <Text
          variant="caption"
          color="textMuted"
          style={!isCurrent && !isAgreed && styles.replaced}>
          {[formatSpan(proposal), proposal.place].filter(Boolean).join(' · ')}
        </Text>
        {showsNote && (
          <Text selectable variant="caption">
            {t('requests.quote', {text: proposal.note})}
          </Text>
        )}
        {declines.map(({userId, reason}) => (
          <Text key={userId} selectable variant="caption">
            {t('requests.declinedWithReason', {name: getLabel(userId), reason})}
          </Text>
        ))}
      </View>
    </View>
  );
}

export default function ProposalHistory({request}) {
  const proposals = useSelector(state => selectProposals(state, request.id));
  // `DeclineReasons` shows those of the current proposal.
  const pastDeclines = useSelector(state => selectExplainedDeclines(state, request.id)).filter(
    ({proposalId}) => proposalId !== request.currentProposalId,
  );
  const isRequestOpen = getRequestState(request, useNowMs()) === 'open';
  if (proposals.length === 0) {
    return null;
  }
  const agreedIndex = proposals.findIndex(({id}) => id === request.confirmedProposalId);

  function getTitleKey(index) {
    if (index < agreedIndex) {
      return 'requests.proposedNewTime';
    }
    const replacedProposal = proposals[index + 1];
    const isCounter = replacedProposal && replacedProposal.authorId !== proposals[index].authorId;
    return isCounter ? 'requests.countered' : 'requests.proposed';
  }

  /** False for a note that was carried over from another member's earlier proposal. */
  function hasOwnNote(index) {
    const {authorId, note} = proposals[index];
    return (
      Boolean(note) && proposals.findLast(proposal => proposal.note === note).authorId === authorId
    );
  }

  return (
    <>
      <SectionHeader
        title={t('requests.history')}
        detail={t('requests.proposalCount', {count: proposals.length})}
      />
      <RowGroup>
        {proposals.map((proposal, index) => (
          <ProposalRow
            key={proposal.id}
            proposal={proposal}
            titleKey={getTitleKey(index)}
            showsNote={hasOwnNote(index)}
            declines={pastDeclines.filter(({proposalId}) => proposalId === proposal.id)}
            isRequestOpen={isRequestOpen}
            isCurrent={proposal.id === request.currentProposalId}
            isAgreed={proposal.id === request.confirmedProposalId && request.state !== 'cancelled'}
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md},
  text: {flex: 1, gap: 2},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  replaced: {textDecorationLine: 'line-through'},
});
