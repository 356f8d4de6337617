import {StyleSheet} from 'react-native';
import ArrowUpOnSquareIcon from 'react-native-heroicons/outline/esm/ArrowUpOnSquareIcon.js';
import DocumentDuplicateIcon from 'react-native-heroicons/outline/esm/DocumentDuplicateIcon.js';
import KeyIcon from 'react-native-heroicons/outline/esm/KeyIcon.js';
import {buildInviteLink, formatInviteCode} from '../../../functions/shared/invites.js';
import {toWallClock} from '../../../functions/shared/timeZones.js';
import ArchIcon from '../../components/ui/ArchIcon.jsx';
import Button from '../../components/ui/Button.jsx';
import ButtonRow from '../../components/ui/ButtonRow.jsx';
import Card from '../../components/ui/Card.jsx';
import Text from '../../components/ui/Text.jsx';
import {showErrorToast, showToast} from '../../components/ui/toasts.js';
import {useDateFormatter, useRegion} from '../../context/clock.jsx';
import {usePlatform} from '../../context/platform.js';
import {t} from '../../locales/i18n.js';
import {spacing} from '../../theme.js';

export default function InviteCodeCard({invite, color}) {
  const {clipboard, share} = usePlatform();
  const {timeZone} = useRegion();
  const {formatDate, formatTime} = useDateFormatter();
  const code = formatInviteCode(invite.code);
  const day = formatDate(toWallClock(invite.expiresAt, timeZone).date, 'weekday');

  function handleShare() {
    share
      .shareText(t('invites.shareText', {code, link: buildInviteLink(invite.code)}))
      .catch(() => showErrorToast(t('errors.unknown')));
  }

  function handleCopy() {
    clipboard.copyText(code);
    showToast(t('invites.copied'));
  }

  return (
    <Card style={styles.card}>
      <ArchIcon icon={KeyIcon} color={color} width={68} />
      <Text selectable variant="display" align="center" style={styles.code}>
        {code}
      </Text>
      <Text variant="caption" color="textMuted" align="center">
        {`${t('invites.validity', {day, time: formatTime(invite.expiresAt)})}\n${t('invites.historyWarning')}`}
      </Text>
      <ButtonRow>
        <Button icon={ArrowUpOnSquareIcon} label={t('invites.share')} onPress={handleShare} />
        <Button
          variant="secondary"
          icon={DocumentDuplicateIcon}
          label={t('invites.copy')}
          onPress={handleCopy}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', paddingTop: spacing.xl},
  code: {letterSpacing: 2},
});
