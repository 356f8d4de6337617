import {StyleSheet} from 'react-native';
import {toWallClock} from '../../../functions/shared/timeZones.js';
import Avatar from '../../components/ui/Avatar.jsx';
import Button from '../../components/ui/Button.jsx';
import Row from '../../components/ui/Row.jsx';
import {useDateFormatter, useRegion} from '../../context/clock.jsx';
import {t} from '../../locales/i18n.js';
import {spacing} from '../../theme.js';
import {useBlockActions} from './useBlockActions.js';

export default function BlockedMemberRow({block}) {
  const {blockedId, blockedName, createdAt} = block;
  const {timeZone} = useRegion();
  const {formatDate} = useDateFormatter();
  const {confirmUnblock} = useBlockActions({userId: blockedId, displayName: blockedName});

  return (
    <Row
      leading={<Avatar userId={blockedId} name={blockedName} />}
      title={blockedName}
      subtitle={t('blocks.since', {
        date: formatDate(toWallClock(createdAt, timeZone).date, 'shortWithYear'),
      })}
      trailing={
        <Button
          isCompact
          variant="secondary"
          label={t('blocks.unblock')}
          aria-label={t('blocks.unblockName', {name: blockedName})}
          style={styles.button}
          onPress={confirmUnblock}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  button: {marginVertical: spacing.md, paddingHorizontal: spacing.md},
});
