import {StyleSheet, View} from 'react-native';
import DocumentDuplicateIcon from 'react-native-heroicons/outline/esm/DocumentDuplicateIcon.js';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/esm/ExclamationTriangleIcon.js';
import Button from '../../components/ui/Button.jsx';
import ButtonRow from '../../components/ui/ButtonRow.jsx';
import Card from '../../components/ui/Card.jsx';
import IconTile from '../../components/ui/IconTile.jsx';
import Text from '../../components/ui/Text.jsx';
import {showToast, showUndoToast} from '../../components/ui/toasts.js';
import {usePlatform} from '../../context/platform.js';
import {useSession} from '../../context/session.js';
import {t} from '../../locales/i18n.js';
import {discardRefusedTexts} from '../../services/refusedTexts.js';
import {spacing} from '../../theme.js';

const PREVIEW_LINE_COUNT = 6;

export default function RefusedTextCard({collection, refusedTexts}) {
  const session = useSession();
  const {clipboard} = usePlatform();
  const text = refusedTexts.map(refusedText => refusedText.text).join('\n');
  const titleKeys = [`home.refused.title.${collection}`, 'home.refused.title.changes'];

  async function handleCopy() {
    await clipboard.copyText(text);
    showToast(t('home.refused.copied'));
  }

  function handleDiscard() {
    showUndoToast(t('home.refused.discarded'), discardRefusedTexts(session, refusedTexts));
  }

  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon={ExclamationTriangleIcon} color="danger" />
        <View style={styles.titles}>
          <Text role="heading" variant="heading">
            {t(titleKeys, {count: refusedTexts.length})}
          </Text>
          <Text variant="caption" color="textMuted">
            {t('home.refused.hint')}
          </Text>
        </View>
      </View>
      <Text numberOfLines={PREVIEW_LINE_COUNT}>{text}</Text>
      <ButtonRow>
        <Button
          isCompact
          icon={DocumentDuplicateIcon}
          label={t('home.refused.copy')}
          onPress={handleCopy}
        />
        <Button
          isCompact
          variant="secondary"
          label={t('home.refused.discard')}
          onPress={handleDiscard}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  titles: {flex: 1},
});
