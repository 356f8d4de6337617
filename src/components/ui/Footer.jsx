import {createThemedStyles} from '../../context/appearance.jsx';
import {useBottomInset} from '../../hooks/useBottomInset.js';
import {spacing} from '../../theme.js';
import FooterContainer from './FooterContainer.jsx';

/** Holds a screen's main actions above the keyboard and the home indicator. */
export default function Footer({children}) {
  const styles = useStyles();
  const paddingBottom = Math.max(useBottomInset(), spacing.md);
  return <FooterContainer style={[styles.footer, {paddingBottom}]}>{children}</FooterContainer>;
}

const useStyles = createThemedStyles(colors => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
