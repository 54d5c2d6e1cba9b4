import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../../../api/types';
import { Card, Icon, ListRow } from '../../../../components/ui';
import { useIsLargeText } from '../../../../hooks/useIsLargeText';
import { createThemedStyles, radius } from '../../../../theme';
import { joinPhrases } from '../../../../utils/textJoin';

const AVATAR_SIZE = 52;

interface ContactCardProps {
  /** Undefined until loaded. */
  user: Schemas['User'] | undefined;
  onPress: () => void;
}

export function ContactCard({ user, onPress }: ContactCardProps): ReactElement {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const isLargeText = useIsLargeText();

  return (
    <Card hasPadding={false} style={styles.card}>
      <ListRow
        leading={
          !isLargeText && (
            <View style={styles.avatar}>
              <Icon icon={UserRound} color="accent" size={24} />
            </View>
          )
        }
        title={user?.displayName || t('contact.title')}
        subtitle={user?.email ?? t('contact.summary')}
        accessibilityLabel={joinPhrases([
          t('contact.title'),
          user?.displayName,
          user?.email,
        ])}
        onPress={onPress}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { paddingVertical: 6 },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accentMuted,
  },
}));
