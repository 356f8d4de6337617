import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {getAnswer, getParticipantIds} from '../../../functions/shared/requests.js';
import Avatar from '../../components/ui/Avatar.jsx';
import Card from '../../components/ui/Card.jsx';
import Chip from '../../components/ui/Chip.jsx';
import Row from '../../components/ui/Row.jsx';
import RowGroup from '../../components/ui/RowGroup.jsx';
import SectionHeader from '../../components/ui/SectionHeader.jsx';
import Text from '../../components/ui/Text.jsx';
import {useMemberNames} from '../../hooks/useMemberNames.js';
import {t} from '../../locales/i18n.js';
import {selectRecordsWhere} from '../../store/records.js';
import {spacing} from '../../theme.js';
import {formatConfirmedCount} from './requestPresentation.js';

const ANSWER_COLORS = {confirm: 'success', decline: 'danger', pending: 'private'};

/** Each participant's answer to the current proposal, and the reasons given for declining it. */
export default function AnswerList({request}) {
  const {getLabel, getName} = useMemberNames(request.circleId);
  const responses = useSelector(state =>
    selectRecordsWhere(state, 'responses', 'requestId', request.id),
  );
  const explainedDeclines = responses.filter(
    ({proposalId, userId, reason}) =>
      proposalId === request.currentProposalId &&
      reason &&
      getAnswer(request, userId) === 'decline',
  );

  return (
    <>
      <SectionHeader title={t('requests.answers')} detail={formatConfirmedCount(request)} />
      <Card style={styles.card}>
        {getParticipantIds(request).map(userId => {
          const answer = getAnswer(request, userId);
          const answerText = t(`requests.answer.${answer}`);
          return (
            <View
              key={userId}
              accessible
              role="group"
              aria-label={`${getLabel(userId)}: ${answerText}`}
              style={styles.participant}>
              <Avatar userId={userId} name={getName(userId)} size={44} />
              <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
                {getLabel(userId)}
              </Text>
              <Chip label={answerText} color={ANSWER_COLORS[answer]} style={styles.chip} />
            </View>
          );
        })}
      </Card>
      {explainedDeclines.length > 0 && (
        <RowGroup>
          {explainedDeclines.map(({userId, reason}) => (
            <Row
              key={userId}
              leading={<Avatar userId={userId} name={getName(userId)} size={36} />}
              title={t('requests.declinedBy', {name: getLabel(userId)})}
              subtitle={t('requests.quote', {text: reason})}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: 0,
    paddingHorizontal: spacing.xs,
  },
  participant: {minWidth: 84, alignItems: 'center', gap: spacing.xs},
  name: {maxWidth: 80},
  chip: {paddingHorizontal: spacing.sm},
});
