import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsScreenReaderEnabled } from '../../hooks/useIsScreenReaderEnabled';
import { createThemedStyles, spacing } from '../../theme';
import { ScreenTitle, SheetScrollView } from '../layout';
import { Sheet } from '../layout/Sheet';
import { IconButton, ToastHost } from '../ui';
import { Backdrop } from './Backdrop';
import { ModalWindow } from './ModalWindow';

interface ModalSheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet that fits its content, open while mounted. With a screen reader, a full page. */
export function ModalSheet({
  title,
  onClose,
  children,
}: ModalSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const topInset = useSafeAreaInsets().top + spacing.sm;
  const isPage = useIsScreenReaderEnabled();

  const content = (
    <SheetScrollView>
      <View style={styles.header}>
        <ScreenTitle title={title} variant="sheetTitle" style={styles.title} />
        <IconButton
          icon={X}
          variant="neutral"
          accessibilityLabel={t('actions.close')}
          onPress={onClose}
        />
      </View>
      {children}
    </SheetScrollView>
  );

  return (
    <ModalWindow accessibilityLabel={title} onClose={onClose}>
      {isPage ? (
        <View style={[styles.page, { paddingTop: topInset }]}>{content}</View>
      ) : (
        <>
          <Backdrop onPress={onClose} />
          <Sheet topInset={topInset} onClose={onClose}>
            {content}
          </Sheet>
        </>
      )}
      <ToastHost />
    </ModalWindow>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.cardBackground },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1, paddingLeft: spacing.xs },
}));
