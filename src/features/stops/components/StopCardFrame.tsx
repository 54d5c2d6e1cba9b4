import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { ModeIcon } from '../../../components/transit';
import { Card, Icon, RowContent, ScalePressable } from '../../../components/ui';
import { useIsScreenReaderEnabled } from '../../../hooks/useIsScreenReaderEnabled';
import { spacing } from '../../../theme';
import { joinPhrases, joinSentences } from '../../../utils/textJoin';
import { buildStopLabel } from '../utils/stopLabels';
import { StopSubtitle } from './StopSubtitle';
import { TouchArea } from './TouchArea';

export interface StopCardHeaderProps {
  ref?: Ref<View>;
  /** Defaults to the stop's name. */
  title?: string;
  subtitle?: string | null;
  /** Replaces `subtitle` in the card's label. */
  spokenSubtitle?: string | null;
  onPress: () => void;
}

interface StopCardFrameProps extends StopCardHeaderProps {
  stop: Schemas['Stop'];
  /** Describes `children` in the card's label. */
  contentLabel: string;
  children: ReactNode;
}

/** One labelled button, which opens the stop. */
export function StopCardFrame({
  ref,
  stop,
  title = stop.name,
  subtitle,
  spokenSubtitle = subtitle,
  onPress,
  contentLabel,
  children,
}: StopCardFrameProps): ReactElement {
  const { t } = useTranslation('stops');
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const { wheelchairBoarding } = stop;
  const headerLabel = joinPhrases([
    buildStopLabel({ ...stop, name: title }),
    spokenSubtitle,
    wheelchairBoarding !== 'unknown' &&
      t(`wheelchairBoarding.${wheelchairBoarding}`),
  ]);
  const buttonProps = {
    ref,
    accessibilityLabel: joinSentences([headerLabel, contentLabel]),
    onPress: () => onPress(),
  };
  const header = (
    <StopCardHeader stop={stop} title={title} subtitle={subtitle} />
  );
  const content = (
    <TouchArea onPress={onPress} style={styles.content}>
      {children}
    </TouchArea>
  );

  // A screen reader must find the button wherever the card is touched.
  return isScreenReaderEnabled ? (
    <Card {...buttonProps} hasPadding={false}>
      {header}
      {content}
    </Card>
  ) : (
    <Card hasPadding={false}>
      <ScalePressable {...buttonProps}>{header}</ScalePressable>
      {content}
    </Card>
  );
}

interface HeaderContent {
  stop: Schemas['Stop'];
  title: string;
  subtitle?: string | null;
}

/** Memoised, because each countdown tick gives the frame a new `contentLabel`. */
const StopCardHeader = memo(
  ({ stop, title, subtitle }: HeaderContent): ReactElement => (
    <RowContent
      title={title}
      leading={<ModeIcon mode={stop.kind} />}
      trailing={<Icon icon={ChevronRight} color="foregroundMuted" size={18} />}
    >
      <StopSubtitle stop={stop} text={subtitle} />
    </RowContent>
  ),
);

const styles = StyleSheet.create({
  content: {
    gap: spacing.sm,
    paddingTop: spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
