import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Divider,
  Icon,
  IconButton,
  ScalePressable,
  Text,
} from '../../../../components/ui';
import { createThemedStyles, radius, spacing } from '../../../../theme';
import type { Endpoint } from '../../../../types/geometry';
import { getEndpointName } from '../../../../utils/endpoints';
import type { EndpointField } from '../../types';

export interface EndpointFieldsProps {
  origin: Endpoint | null;
  destination: Endpoint | null;
  onEditEndpoint: (field: EndpointField) => void;
  onSwap: () => void;
}

export function EndpointFields({
  origin,
  destination,
  onEditEndpoint,
  onSwap,
}: EndpointFieldsProps): ReactElement {
  const { t } = useTranslation('planner');
  const styles = useStyles();

  return (
    <View style={styles.container}>
      <View style={styles.rail}>
        <View style={styles.originRing} />
        <View style={styles.railLine} />
        <Icon icon={MapPin} color="foreground" size={18} />
      </View>
      <View style={styles.fields}>
        <Field field="origin" endpoint={origin} onPress={onEditEndpoint} />
        <Divider />
        <Field
          field="destination"
          endpoint={destination}
          onPress={onEditEndpoint}
        />
      </View>
      <IconButton
        icon={ArrowUpDown}
        variant="neutral"
        accessibilityLabel={t('form.swap')}
        onPress={onSwap}
      />
    </View>
  );
}

interface FieldProps {
  field: EndpointField;
  endpoint: Endpoint | null;
  onPress: (field: EndpointField) => void;
}

function Field({ field, endpoint, onPress }: FieldProps): ReactElement {
  const { t } = useTranslation('planner');
  const styles = useStyles();
  const label = t(`form.${field}`);
  const value = endpoint ? getEndpointName(endpoint) : t('form.placeholder');

  return (
    <ScalePressable
      accessibilityLabel={`${label}, ${value}`}
      onPress={() => onPress(field)}
      style={styles.field}
    >
      <Text variant="caption" color="foregroundMuted">
        {label}
      </Text>
      <Text
        variant="rowTitle"
        weight={endpoint ? 'semibold' : 'regular'}
        color={endpoint ? 'foreground' : 'foregroundMuted'}
      >
        {value}
      </Text>
    </ScalePressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  rail: {
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 20,
  },
  originRing: {
    width: 14,
    height: 14,
    borderWidth: 4,
    borderColor: colors.accent,
    borderRadius: radius.pill,
  },
  railLine: {
    flex: 1,
    width: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.divider,
  },
  fields: { flex: 1 },
  field: {
    minHeight: 55,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
}));
