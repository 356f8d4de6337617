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
          <Text key={index} variant={variant} style={styles.match}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const useStyles = createThemedStyles(colors => ({
  match: {fontWeight: '700', backgroundColor: getTint(colors.accent, 0.36)},
}));
