import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { createThemedStyles } from '../../theme';

/** Dims the screen. It is hidden from screen readers, which use the modal's own button. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  const styles = useStyles();

  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPress={() => onPress()}
      style={styles.backdrop}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.backdrop,
  },
}));
