import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from '../../../../components/ui';
import { spacing } from '../../../../theme';

interface ResultsPagerProps {
  earlierCursor: string | null;
  laterCursor: string | null;
  onShowPage: (cursor: string) => void;
}

export function ResultsPager({
  earlierCursor,
  laterCursor,
  onShowPage,
}: ResultsPagerProps): ReactElement {
  const { t } = useTranslation('planner');

  return (
    <View style={styles.pager}>
      <LinkButton
        label={t('results.earlier')}
        icon={ChevronLeft}
        isDisabled={!earlierCursor}
        onPress={() => earlierCursor && onShowPage(earlierCursor)}
      />
      <LinkButton
        label={t('results.later')}
        trailingIcon={ChevronRight}
        isDisabled={!laterCursor}
        onPress={() => laterCursor && onShowPage(laterCursor)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -spacing.md,
    marginBottom: -spacing.sm,
  },
});
