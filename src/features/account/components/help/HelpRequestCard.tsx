import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, IconButton, Text } from '../../../../components/ui';
import { createThemedStyles, radius, spacing } from '../../../../theme';
import type { HelpRequest } from '../../../../types/help';

interface HelpRequestCardProps extends Partial<HelpRequest> {
  onShare: (text: string) => void;
}

/** The user's problem, and the reference to quote. */
export function HelpRequestCard({
  topic,
  reference,
  onShare,
}: HelpRequestCardProps): ReactElement {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const topicName = topic ?? 'general';

  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <Text role="heading" variant="sheetTitle">
          {t(`help.topics.${topicName}.title`)}
        </Text>
        <Text color="foregroundSecondary">
          {t(`help.topics.${topicName}.text`)}
        </Text>
      </View>
      {reference && (
        <View style={styles.reference}>
          <View style={styles.referenceTexts}>
            <Text variant="caption" color="foregroundSecondary">
              {t(`help.reference.${reference.type}`)}
            </Text>
            <Text selectable variant="label">
              {reference.value}
            </Text>
          </View>
          <IconButton
            icon={Share}
            variant="tinted"
            accessibilityLabel={t('help.reference.share')}
            onPress={() => onShare(reference.value)}
          />
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.md },
  texts: { gap: spacing.xs },
  reference: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.tile,
    backgroundColor: colors.accentMuted,
  },
  referenceTexts: { flex: 1, gap: spacing.xxs },
}));
