import {StyleSheet, View} from 'react-native';
import CheckIcon from 'react-native-heroicons/outline/esm/CheckIcon.js';
import ClockIcon from 'react-native-heroicons/outline/esm/ClockIcon.js';
import XMarkIcon from 'react-native-heroicons/outline/esm/XMarkIcon.js';
import {useSelector} from 'react-redux';
import {
  getAnswer,
  getParticipantIds,
  getParticipantIdsByAnswer,
  getRequestState,
} from '../../../functions/shared/requests.js';
import Avatar from '../../components/ui/Avatar.jsx';
import Card from '../../components/ui/Card.jsx';
import Chip from '../../components/ui/Chip.jsx';
import IconTile from '../../components/ui/IconTile.jsx';
import Row from '../../components/ui/Row.jsx';
import RowGroup from '../../components/ui/RowGroup.jsx';
import SectionHeader from '../../components/ui/SectionHeader.jsx';
import Text from '../../components/ui/Text.jsx';
import {useNowMs} from '../../context/clock.jsx';
import {useMemberNames} from '../../hooks/useMemberNames.js';
import {useIsWindowNarrow} from '../../hooks/useWindowSize.js';
import {t} from '../../locales/i18n.js';
import {selectUserId} from '../../store/users.js';
import {spacing} from '../../theme.js';
import {formatConfirmedCount} from './requestPresentation.js';

const ANSWER_COLORS = {confirm: 'success', decline: 'danger', pending: 'private'};
const ANSWER_ICONS = {confirm: CheckIcon, decline: XMarkIcon, pending: ClockIcon};

function formatAnswer(answer, isOpen) {
  return t(`requests.answer.${answer === 'pending' && !isOpen ? 'missed' : answer}`);
}

function ParticipantAnswers({request, isOpen}) {
  const ownUserId = useSelector(selectUserId);
  const {getLabel, getName} = useMemberNames(request.circleId);
  return (
    <Card style={styles.card}>
      {getParticipantIds(request).map(userId => {
        const answer = getAnswer(request, userId);
        const answerText = formatAnswer(answer, isOpen);
        const needsOwnAnswer = isOpen && answer === 'pending' && userId === ownUserId;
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
            <Chip
              label={answerText}
              color={needsOwnAnswer ? 'amber' : ANSWER_COLORS[answer]}
              style={styles.chip}
            />
          </View>
        );
      })}
    </Card>
  );
}

function AnswerGroups({request, isOpen}) {
  const {formatLabels} = useMemberNames(request.circleId);
  const groups = Object.keys(ANSWER_ICONS)
    .map(answer => ({answer, userIds: getParticipantIdsByAnswer(request, answer)}))
    .filter(({userIds}) => userIds.length > 0);
  return (
    <RowGroup>
      {groups.map(({answer, userIds}) => (
        <Row
          key={answer}
          leading={<IconTile icon={ANSWER_ICONS[answer]} color={ANSWER_COLORS[answer]} />}
          title={`${formatAnswer(answer, isOpen)} · ${userIds.length}`}
          subtitle={formatLabels(userIds)}
        />
      ))}
    </RowGroup>
  );
}

/** Each participant's answer to the current proposal. If they exceed one row, they are grouped by answer. */
export default function AnswerList({request}) {
  const isOpen = getRequestState(request, useNowMs()) === 'open';
  const columnCount = useIsWindowNarrow() ? 3 : 4;
  return (
    <>
      <SectionHeader title={t('requests.answers')} detail={formatConfirmedCount(request)} />
      {getParticipantIds(request).length > columnCount ? (
        <AnswerGroups request={request} isOpen={isOpen} />
      ) : (
        <ParticipantAnswers request={request} isOpen={isOpen} />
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
