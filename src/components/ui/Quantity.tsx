import { memo, type ReactElement } from 'react';
import { typography, type ColorName, type TextVariant } from '../../theme';
import { Text } from './Text';

interface QuantityProps {
  value: string | number;
  unit?: string;
  variant?: TextVariant;
  color?: ColorName;
}

/** A large number followed by its small unit, such as "27 min". Memoised, because most ticks of a countdown do not change it. */
export const Quantity = memo(
  ({
    value,
    unit,
    variant = 'section',
    color,
  }: QuantityProps): ReactElement => {
    return (
      <Text variant={variant} color={color} isTabular>
        {value}
        {unit ? (
          <Text
            variant="secondary"
            weight="semibold"
            color={color}
            style={{ lineHeight: typography[variant].lineHeight }}
          >{` ${unit}`}</Text>
        ) : null}
      </Text>
    );
  },
);
