import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isConnectionError } from '../../api/errors';
import {
  radius,
  sizes,
  spacing,
  tones,
  useTheme,
  type Tone,
} from '../../theme';
import type { Action } from './Button';
import { Icon } from './Icon';
import { LabelledGroup } from './LabelledGroup';
import { LinkButton } from './LinkButton';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

const VARIANTS = {
  info: { tone: 'accent', icon: Info },
  success: { tone: 'success', icon: CircleCheck },
  warning: { tone: 'warning', icon: TriangleAlert },
  error: { tone: 'error', icon: CircleAlert },
  offline: { tone: 'inverse', icon: WifiOff },
} satisfies Record<string, { tone: Tone; icon: LucideIcon }>;

interface BannerProps {
  variant: keyof typeof VARIANTS;
  message: string;
  detail?: string;
  icon?: LucideIcon;
  /** Makes the whole banner a button. Not to be combined with `action`. */
  onPress?: () => void;
  action?: Action;
  accessibilityLabel?: string;
}

export function Banner({
  variant,
  message,
  detail,
  icon = VARIANTS[variant].icon,
  onPress,
  action,
  accessibilityLabel = detail ? `${message}. ${detail}` : message,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = tones[VARIANTS[variant].tone];
  const bannerStyle = [styles.banner, { backgroundColor: colors[background] }];

  const content = (
    <View style={styles.content}>
      <Icon icon={icon} color={foreground} size={18} />
      <View style={styles.texts}>
        <Text variant="label" color={foreground}>
          {message}
        </Text>
        {detail ? (
          <Text variant="secondary" color={foreground}>
            {detail}
          </Text>
        ) : null}
      </View>
      {onPress && <Icon icon={ChevronRight} color={foreground} size={18} />}
    </View>
  );

  if (onPress) {
    return (
      <ScalePressable
        accessibilityLabel={accessibilityLabel}
        onPress={() => onPress()}
        style={bannerStyle}
      >
        {content}
      </ScalePressable>
    );
  }

  return (
    <View style={[bannerStyle, styles.wrappingRow]}>
      <LabelledGroup
        accessibilityLabel={accessibilityLabel}
        style={styles.message}
      >
        {content}
      </LabelledGroup>
      {action && (
        <LinkButton
          trailingIcon={ChevronRight}
          {...action}
          color={foreground}
        />
      )}
    </View>
  );
}

/** The variant of a banner that reports a failed action. */
export function getErrorVariant(error: unknown): 'offline' | 'error' {
  return isConnectionError(error) ? 'offline' : 'error';
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 14, borderRadius: radius.tile },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  message: { flexGrow: 1, flexBasis: '60%' },
  content: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
});
