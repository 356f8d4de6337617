import {StyleSheet} from 'react-native';
import EllipsisHorizontalIcon from 'react-native-heroicons/outline/esm/EllipsisHorizontalIcon.js';
import NoSymbolIcon from 'react-native-heroicons/outline/esm/NoSymbolIcon.js';
import UserMinusIcon from 'react-native-heroicons/outline/esm/UserMinusIcon.js';
import {useSelector} from 'react-redux';
import {toWallClock} from '../../../functions/shared/timeZones.js';
import Avatar from '../../components/ui/Avatar.jsx';
import Chip from '../../components/ui/Chip.jsx';
import IconButton from '../../components/ui/IconButton.jsx';
import Row from '../../components/ui/Row.jsx';
import {showToast} from '../../components/ui/toasts.js';
import {useDateFormatter, useRegion} from '../../context/clock.jsx';
import {useSession} from '../../context/session.js';
import {useOverlays} from '../../hooks/useOverlays.jsx';
import {useServerAction} from '../../hooks/useServerAction.js';
import {t} from '../../locales/i18n.js';
import {removeMember} from '../../services/circles.js';
import {selectIsBlocked} from '../../store/blocks.js';
import {spacing} from '../../theme.js';
import {useBlockActions} from '../blocks/useBlockActions.js';

export default function MemberRow({member, canRemove}) {
  const session = useSession();
  const {timeZone} = useRegion();
  const {formatDate} = useDateFormatter();
  const {askConfirmation, showMenu} = useOverlays();
  const name = member.displayName;
  const joinDate = formatDate(toWallClock(member.joinedAt, timeZone).date, 'shortWithYear');
  const isCurrentUser = member.userId === session.userId;
  const isBlocked = useSelector(state => selectIsBlocked(state, member.userId));
  const {confirmBlock, confirmUnblock} = useBlockActions(member);
  const removal = useServerAction(removeMember, {
    onSuccess: () => showToast(t('circles.removed', {name})),
  });

  async function handleRemove() {
    const isConfirmed = await askConfirmation({
      title: t('circles.removeTitle', {name}),
      message: t('circles.removeMessage'),
      confirmLabel: t('circles.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      removal.mutate(member);
    }
  }

  function handleOptions() {
    showMenu({
      title: name,
      options: [
        {
          label: t(isBlocked ? 'blocks.unblock' : 'blocks.block'),
          icon: NoSymbolIcon,
          onPress: isBlocked ? confirmUnblock : confirmBlock,
        },
        canRemove && {
          label: t('circles.remove'),
          icon: UserMinusIcon,
          isDestructive: true,
          onPress: handleRemove,
        },
      ],
    });
  }

  return (
    <Row
      leading={<Avatar userId={member.userId} name={name} />}
      title={isCurrentUser ? t('circles.nameWithYou', {name}) : name}
      subtitle={isBlocked ? t('blocks.blocked') : t('circles.joined', {date: joinDate})}
      color={isBlocked ? 'textMuted' : 'text'}
      trailing={
        <>
          {member.role === 'owner' && <Chip label={t('circles.owner')} style={styles.chip} />}
          {!isCurrentUser && (
            <IconButton
              icon={EllipsisHorizontalIcon}
              label={t('circles.memberOptions', {name})}
              color="textMuted"
              background="transparent"
              disabled={removal.isPending}
              style={styles.optionsButton}
              onPress={handleOptions}
            />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  chip: {flexShrink: 0},
  optionsButton: {marginHorizontal: -spacing.md},
});
