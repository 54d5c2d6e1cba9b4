import BellRing from 'lucide-react-native/icons/bell-ring';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import WavesHorizontal from 'lucide-react-native/icons/waves-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LakeScene } from '../../../components/illustrations/LakeScene';
import { LightStatusBar, ScreenTitle } from '../../../components/layout';
import {
  Button,
  Entrance,
  Icon,
  IconTile,
  LabelledGroup,
  Text,
} from '../../../components/ui';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import type { PermissionName } from '../../../services';
import { spacing } from '../../../theme';
import { useStyles } from './OnboardingScreen.styles';

const STEPS: PermissionName[] = ['location', 'notifications'];
const STEP_ICONS = { location: LocateFixed, notifications: BellRing };

interface OnboardingViewProps {
  permissionName: PermissionName;
  isRequesting: boolean;
  onAllow: () => void;
  onSkip: () => void;
}

export function OnboardingView({
  permissionName,
  isRequesting,
  onAllow,
  onSkip,
}: OnboardingViewProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const progressLabel = t('progress', {
    position: STEPS.indexOf(permissionName) + 1,
    count: STEPS.length,
  });

  return (
    <View style={styles.screen}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        {isLargeText ? <View style={{ height: insets.top }} /> : <BrandScene />}
        <View style={styles.panel}>
          <Entrance key={permissionName} style={styles.explanation}>
            <IconTile icon={STEP_ICONS[permissionName]} tone="accent" />
            <ScreenTitle
              title={t(`${permissionName}.title`)}
              style={styles.title}
            />
            <Text color="foregroundSecondary">
              {t(`${permissionName}.message`)}
            </Text>
          </Entrance>
        </View>
      </ScrollView>
      <View
        style={[styles.actions, { paddingBottom: insets.bottom + spacing.sm }]}
      >
        <LabelledGroup
          accessibilityLabel={progressLabel}
          style={styles.progress}
        >
          {STEPS.map(step => (
            <View
              key={step}
              style={[styles.dot, step === permissionName && styles.currentDot]}
            />
          ))}
        </LabelledGroup>
        <Button
          label={t(`${permissionName}.allow`)}
          isLoading={isRequesting}
          onPress={onAllow}
        />
        <Button
          label={t('skip')}
          variant="text"
          isDisabled={isRequesting}
          onPress={onSkip}
        />
      </View>
    </View>
  );
}

/** Omitted with large text, which needs its space for the explanation. */
function BrandScene(): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <LakeScene style={[styles.scene, { paddingTop: insets.top + spacing.lg }]}>
      <LightStatusBar />
      <View style={styles.brand}>
        <Icon icon={WavesHorizontal} color="onFill" size={32} />
        <Text variant="display" color="onFill">
          {t('common:appName')}
        </Text>
      </View>
      <Text color="onFill" weight="medium">
        {t('tagline')}
      </Text>
    </LakeScene>
  );
}
