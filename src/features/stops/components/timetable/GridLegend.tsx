import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../../components/ui';
import { createThemedStyles, spacing } from '../../../../theme';
import { joinDetails } from '../../../../utils/textJoin';
import { listFootnotes, type DirectionTimetable } from '../../utils/timetable';

/** Explains the footnote marks of the grid. */
export function GridLegend({
  timetable,
}: {
  timetable: DirectionTimetable;
}): ReactElement | null {
  const { t } = useTranslation('stops');
  const styles = useStyles();
  const footnotes = listFootnotes(timetable.direction);

  return footnotes.length > 0 ? (
    <Text
      variant="secondary"
      color="foregroundSecondary"
      align="center"
      style={styles.legend}
    >
      {joinDetails(
        footnotes.map(({ mark, headsign }) =>
          t('timetable.footnote', { mark, headsign }),
        ),
      )}
    </Text>
  ) : null;
}

const useStyles = createThemedStyles(({ colors }) => ({
  legend: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
