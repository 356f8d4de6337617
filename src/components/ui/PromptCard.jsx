import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme.js';
import ArchIcon from './ArchIcon.jsx';
import Card from './Card.jsx';
import Text from './Text.jsx';

/** An empty state that shares its screen with other sections. `children` are its buttons. */
export default function PromptCard({icon, color, title, message, children}) {
  return (
    <Card>
      <View style={styles.summary}>
        <ArchIcon icon={icon} color={color} width={72} />
        <View style={styles.text}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="caption" color="textMuted">
            {message}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingBottom: spacing.xs},
  text: {flex: 1, gap: spacing.xs},
});
