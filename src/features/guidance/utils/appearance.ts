import type { LucideIcon } from 'lucide-react-native';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Clock from 'lucide-react-native/icons/clock';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Flag from 'lucide-react-native/icons/flag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { Schemas } from '../../../api/types';
import { MODE_APPEARANCES } from '../../../components/transit';
import type { ColorName, Theme } from '../../../theme';
import { getLegColor } from '../../planner';
import type { GuidanceSnapshot } from '../types';
import { getLeadingProblem } from './instructionText';

export const DIRECTION_ICONS: Record<Schemas['Step']['direction'], LucideIcon> =
  {
    depart: ArrowUp,
    continue: ArrowUp,
    slightLeft: ArrowUpLeft,
    left: CornerUpLeft,
    sharpLeft: CornerUpLeft,
    slightRight: ArrowUpRight,
    right: CornerUpRight,
    sharpRight: CornerUpRight,
    uTurn: Undo2,
  };

interface InstructionAppearance {
  icon: LucideIcon;
  color: string;
  backgroundColor: string;
}

function getLegIcon({ legs, status }: GuidanceSnapshot): LucideIcon {
  const { phase, legIndex, source } = status;
  const leg = legs[legIndex];

  if (phase.type === 'beforeDeparture') {
    return Clock;
  }
  if (phase.type === 'street' && phase.nextTurn && source === 'position') {
    return DIRECTION_ICONS[leg.steps[phase.nextTurn.stepIndex].direction];
  }
  if (phase.type === 'onBoard' && phase.remainingStopCount === 1) {
    return DoorOpen;
  }
  return MODE_APPEARANCES[leg.mode].icon;
}

/** An instruction has the colour of its leg, as on the map. */
export function getInstructionAppearance(
  snapshot: GuidanceSnapshot,
  theme: Theme,
): InstructionAppearance {
  const { colors } = theme;
  const { phase, legIndex, isEnded } = snapshot.status;
  const leg = snapshot.legs[legIndex];
  const buildFilled = (
    icon: LucideIcon,
    fill: ColorName,
  ): InstructionAppearance => ({
    icon,
    color: colors.onFill,
    backgroundColor: colors[fill],
  });

  if (getLeadingProblem(snapshot)) {
    return buildFilled(TriangleAlert, 'warningFill');
  }
  if (phase.type === 'arrived' || isEnded) {
    return buildFilled(
      Flag,
      phase.type === 'arrived' ? 'successFill' : 'neutralFill',
    );
  }
  if (leg.mode === 'walk') {
    return buildFilled(getLegIcon(snapshot), 'accentFill');
  }
  return {
    icon: getLegIcon(snapshot),
    color: leg.line?.textColor ?? colors.onFill,
    backgroundColor: getLegColor(leg, theme),
  };
}
