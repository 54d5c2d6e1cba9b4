export { DelayBadge } from './DelayBadge';
export { LineBadge } from './LineBadge';
export { MODE_APPEARANCES } from './modeAppearances';
export { ModeIcon } from './ModeIcon';
export { RealtimeMark } from './RealtimeMark';
