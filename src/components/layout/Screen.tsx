import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { createThemedStyles } from '../../theme';
import { Footer } from './Footer';
import { Header, type HeaderProps } from './Header';
import { ScreenScrollView } from './ScreenScrollView';

interface ScreenProps extends Pick<
  HeaderProps,
  'title' | 'onBack' | 'onClose'
> {
  headerAction?: ReactNode;
  /** Pinned under the title, for example chips or tabs. */
  headerContent?: ReactNode;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** False when `children` is a virtualised list, which then has the whole area and no padding. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  onBack,
  onClose,
  headerAction,
  headerContent,
  footer,
  onRefresh,
  isScrollable = true,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const hasLargeTitle = !onBack && !onClose;

  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <Header
        title={title}
        onBack={onBack}
        onClose={onClose}
        action={headerAction}
      >
        {headerContent}
      </Header>
      {isScrollable ? (
        <ScreenScrollView
          onRefresh={onRefresh}
          contentStyle={hasLargeTitle && styles.contentUnderLargeTitle}
        >
          {children}
        </ScreenScrollView>
      ) : (
        <View style={styles.content}>{children}</View>
      )}
      {footer ? <Footer>{footer}</Footer> : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.screenBackground },
  content: { flex: 1 },
  contentUnderLargeTitle: { paddingTop: 0 },
}));
