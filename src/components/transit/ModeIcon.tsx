import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import { IconTile } from '../ui';
import { MODE_APPEARANCES } from './modeAppearances';

export function ModeIcon({ mode }: { mode: Schemas['LegMode'] }): ReactElement {
  const { icon, tone } = MODE_APPEARANCES[mode];

  return <IconTile icon={icon} tone={tone} />;
}
