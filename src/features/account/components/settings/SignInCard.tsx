import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LakeScene } from '../../../../components/illustrations/LakeScene';
import { Button, Card, Text } from '../../../../components/ui';
import { radius, spacing } from '../../../../theme';

/** Leaves the mountains and the lake visible under the title. */
const LANDSCAPE_CLEARANCE = 146;
const CROPPED_LAKE_HEIGHT = 32;

export function SignInCard({
  onSignIn,
}: {
  onSignIn: () => void;
}): ReactElement {
  const { t } = useTranslation('account');

  return (
    <Card hasPadding={false} style={styles.card}>
      <View style={styles.picture}>
        <LakeScene style={styles.scene}>
          <Text role="heading" variant="sheetTitle" color="onFill">
            {t('guest.title')}
          </Text>
        </LakeScene>
      </View>
      <View style={styles.content}>
        <Text color="foregroundSecondary">{t('guest.message')}</Text>
        <Button label={t('signIn.action')} onPress={onSignIn} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radius.hero },
  picture: { overflow: 'hidden' },
  scene: {
    marginBottom: -CROPPED_LAKE_HEIGHT,
    padding: spacing.lg,
    paddingBottom: LANDSCAPE_CLEARANCE,
  },
  content: { gap: spacing.md, padding: spacing.lg },
});
