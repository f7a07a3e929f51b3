import { createThemedStyles, RADII, SPACING } from '../../../theme';

export const useStyles = createThemedStyles(colors => ({
  content: { flexGrow: 1 },
  form: {
    flexGrow: 1,
    gap: SPACING.page,
    marginTop: -RADII.sheet,
    paddingTop: 28,
    paddingHorizontal: 24,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  footnote: { marginTop: 'auto' },
}));
