import {Text as NativeText} from 'react-native';
import Text from '../../components/ui/Text.jsx';
import {createThemedStyles} from '../../context/appearance.jsx';
import {getTint} from '../../theme.js';

/** Draws the segments of `snippet`, with its matches in bold on a tint. */
export default function SnippetText({snippet, variant, color}) {
  const styles = useStyles();
  return (
    <Text variant={variant} color={color}>
      {snippet.map(({text, isMatch}, index) =>
        isMatch ? (
          <NativeText key={index} style={styles.match}>
            {text}
          </NativeText>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const useStyles = createThemedStyles(colors => ({
  match: {fontWeight: '700', color: colors.text, backgroundColor: getTint(colors.accent, 0.36)},
}));
