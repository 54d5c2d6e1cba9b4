import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

export const SEVERITY_APPEARANCES = {
  info: { icon: Info, tone: 'accent', bannerVariant: 'info' },
  warning: { icon: TriangleAlert, tone: 'warning', bannerVariant: 'warning' },
  severe: { icon: CircleAlert, tone: 'error', bannerVariant: 'error' },
} as const;
