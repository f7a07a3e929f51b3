import { createThemedStyles, RADII, SPACING } from '../../../theme';

/** The panel's rounded corners cover this much of the map. */
export const PANEL_OVERLAP = RADII.sheet;

export const useStyles = createThemedStyles(colors => ({
  // The map takes only the height that the panel leaves, so it shrinks before the panel scrolls.
  mapArea: { flexGrow: 1, marginBottom: -PANEL_OVERLAP, paddingBottom: PANEL_OVERLAP },
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  panelContent: {
    gap: SPACING.gap,
    paddingTop: 18,
    paddingBottom: SPACING.controlGap,
    paddingHorizontal: SPACING.page,
  },
  placeholder: { gap: SPACING.gap, padding: SPACING.page },
}));
