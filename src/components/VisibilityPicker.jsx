import {StyleSheet, View} from 'react-native';
import LockClosedIcon from 'react-native-heroicons/outline/esm/LockClosedIcon.js';
import {useSelector} from 'react-redux';
import {useMemberNames} from '../hooks/useMemberNames.js';
import {t} from '../locales/i18n.js';
import {
  selectCircles,
  selectHasNoCircles,
  selectHasUnsyncedMembers,
  selectIsFormerCircle,
  selectMembers,
} from '../store/circles.js';
import {spacing} from '../theme.js';
import AvatarStack from './ui/AvatarStack.jsx';
import ChipRow from './ui/ChipRow.jsx';
import ChoiceChip from './ui/ChoiceChip.jsx';
import Icon from './ui/Icon.jsx';
import SectionHeader from './ui/SectionHeader.jsx';
import Text from './ui/Text.jsx';

/**
 * Chooses between private (a null `circleId`) and one circle. `boundCircleId` limits the choice to that circle, and
 * `sharedHintKey` names the sentence that follows the members' names. Pass `background="fill"` inside a sheet.
 */
export default function VisibilityPicker({
  circleId,
  boundCircleId,
  sharedHintKey = 'visibility.sharedHint',
  hasTitle = true,
  background,
  onChange,
}) {
  const allCircles = useSelector(selectCircles);
  const circles = allCircles.filter(circle => !boundCircleId || circle.id === boundCircleId);
  const members = useSelector(state => selectMembers(state, circleId));
  const hasUnsyncedMembers = useSelector(state => selectHasUnsyncedMembers(state, circleId));
  const isFormerCircle = useSelector(state => selectIsFormerCircle(state, circleId));
  const hasNoCircles = useSelector(selectHasNoCircles);
  const {formatLabels} = useMemberNames(circleId);
  const isCircleMissing = Boolean(circleId) && !circles.some(circle => circle.id === circleId);

  function getHint() {
    if (!circleId) {
      return t(hasNoCircles ? 'visibility.noCirclesHint' : 'visibility.privateHint');
    }
    if (isFormerCircle) {
      return t('visibility.formerCircleHint');
    }
    if (isCircleMissing || hasUnsyncedMembers) {
      return t(sharedHintKey, {names: t('visibility.wholeCircle')});
    }
    const memberIds = members.map(({userId}) => userId);
    return t(sharedHintKey, {
      names: memberIds.length === 1 ? t('circles.onlyYou') : formatLabels(memberIds),
    });
  }

  return (
    <View style={styles.picker}>
      {hasTitle && <SectionHeader title={t('visibility.title')} />}
      <ChipRow role="radiogroup" aria-label={t('visibility.title')}>
        <ChoiceChip
          label={t('visibility.private')}
          background={background}
          isSelected={!circleId}
          onPress={() => onChange(null)}
        />
        {circles.map(circle => (
          <ChoiceChip
            key={circle.id}
            label={circle.name}
            color={circle.color}
            background={background}
            isSelected={circle.id === circleId}
            onPress={() => onChange(circle.id)}
          />
        ))}
        {isCircleMissing && (
          <ChoiceChip
            isSelected
            label={t(isFormerCircle ? 'visibility.formerCircle' : 'circles.circle')}
            color="private"
          />
        )}
      </ChipRow>
      <View style={styles.audience}>
        {circleId ? (
          <AvatarStack members={members} />
        ) : (
          <Icon icon={LockClosedIcon} size={18} color="textMuted" />
        )}
        <Text variant="caption" color="textMuted" style={styles.hint}>
          {getHint()}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {gap: 6},
  audience: {
    minHeight: 30,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  hint: {flex: 1},
});
