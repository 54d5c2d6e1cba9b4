import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { sizes } from '../../theme';
import { IconButton, type IconButtonProps } from './IconButton';

interface StarButtonProps extends Pick<
  IconButtonProps,
  'accessibilityLabel' | 'onPress' | 'variant'
> {
  isStarred: boolean;
}

export function StarButton({
  isStarred,
  ...buttonProps
}: StarButtonProps): ReactElement {
  return (
    <IconButton
      {...buttonProps}
      icon={Star}
      iconSize={sizes.icon}
      color={isStarred ? 'starOutline' : 'foregroundSecondary'}
      fill={isStarred ? 'starFill' : undefined}
    />
  );
}
