import Rss from 'lucide-react-native/icons/rss';
import type { ReactElement } from 'react';
import { sizes } from '../../theme';
import { Icon } from '../ui';

/** Marks a realtime value. The label of the enclosing row says so in words. */
export function RealtimeMark(): ReactElement {
  return <Icon icon={Rss} color="success" size={sizes.inlineIcon} />;
}
