import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { ModeIcon } from '../../../components/transit';
import { Card, Icon, RowContent } from '../../../components/ui';
import { spacing } from '../../../theme';
import { joinPhrases, joinSentences } from '../../../utils/textJoin';
import { buildStopLabel } from '../utils/stopLabels';
import { StopSubtitle } from './StopSubtitle';

export interface StopCardHeaderProps {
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

export function StopCardFrame({
  stop,
  title = stop.name,
  subtitle,
  spokenSubtitle = subtitle,
  onPress,
  contentLabel,
  children,
}: StopCardFrameProps): ReactElement {
  const { t } = useTranslation('stops');
  const { kind, wheelchairBoarding } = stop;
  const headerLabel = joinPhrases([
    buildStopLabel({ name: title, kind }),
    spokenSubtitle,
    wheelchairBoarding !== 'unknown' &&
      t(`wheelchairBoarding.${wheelchairBoarding}`),
  ]);

  return (
    <Card
      hasPadding={false}
      accessibilityLabel={joinSentences([headerLabel, contentLabel])}
      onPress={onPress}
    >
      <RowContent
        title={title}
        leading={<ModeIcon mode={kind} />}
        trailing={
          <Icon icon={ChevronRight} color="foregroundMuted" size={18} />
        }
      >
        <StopSubtitle stop={stop} text={subtitle} />
      </RowContent>
      <View style={styles.content}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.sm,
    paddingTop: spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
