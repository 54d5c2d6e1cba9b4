import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, ListRow } from '../../../../components/ui';
import { spacing } from '../../../../theme';

export function ExpiredSessionCard({
  reason,
  onSignIn,
}: {
  /** `ended`: by another device. */
  reason: 'expired' | 'ended';
  onSignIn: () => void;
}): ReactElement {
  const { t } = useTranslation('account');

  return (
    <Card hasPadding={false} style={styles.card}>
      <ListRow
        icon={LockKeyhole}
        tone="warning"
        title={t(`${reason}.title`)}
        subtitle={t(`${reason}.message`)}
      />
      <Button
        label={t('signIn.action')}
        onPress={onSignIn}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  button: { margin: spacing.lg, marginTop: spacing.xs },
});
