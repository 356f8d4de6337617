import {StyleSheet, View} from 'react-native';
import {HOUR_MS} from '../../../functions/shared/dates.js';
import {formatInviteCode} from '../../../functions/shared/invites.js';
import Button from '../../components/ui/Button.jsx';
import Text from '../../components/ui/Text.jsx';
import Touchable from '../../components/ui/Touchable.jsx';
import {showToast} from '../../components/ui/toasts.js';
import {useNowMs} from '../../context/clock.jsx';
import {useServerAction} from '../../hooks/useServerAction.js';
import {t} from '../../locales/i18n.js';
import {revokeInvite} from '../../services/invites.js';

function formatRemainingTime(remainingMs) {
  const hourCount = Math.max(Math.round(remainingMs / HOUR_MS), 1);
  return hourCount < 48
    ? t('dates.hours', {count: hourCount})
    : t('dates.days', {count: Math.round(hourCount / 24)});
}

export default function PendingInviteRow({invite, onSelect}) {
  const nowMs = useNowMs();
  const code = formatInviteCode(invite.code);
  const revocation = useServerAction(revokeInvite, {
    onSuccess: () => showToast(t('invites.revoked', {code})),
  });

  return (
    <View style={styles.row}>
      <Touchable style={styles.summary} onPress={onSelect}>
        <Text variant="bodyStrong">{code}</Text>
        <Text variant="caption" color="textMuted">
          {t('invites.remaining', {duration: formatRemainingTime(invite.expiresAt - nowMs)})}
        </Text>
      </Touchable>
      <Button
        isCompact
        variant="dangerPlain"
        label={t('invites.revoke')}
        aria-label={t('invites.revokeCode', {code})}
        isBusy={revocation.isPending}
        onPress={() => revocation.mutate(invite.id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', marginRight: -10},
  summary: {flex: 1, paddingVertical: 10},
});
