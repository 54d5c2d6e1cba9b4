import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import type { Schemas } from '../../../api/types';
import { Icon, RowContent, ScalePressable, Text } from '../../../components/ui';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { createThemedStyles, radius } from '../../../theme';
import { formatPrice } from '../../../utils/quantityFormat';
import { describeProduct } from '../utils/ticketText';
import { PRODUCT_ICONS } from './productIcons';

interface ProductOptionProps {
  product: Schemas['Product'];
  isSelected: boolean;
  onSelect: (productId: string) => void;
}

export function ProductOption({
  product,
  isSelected,
  onSelect,
}: ProductOptionProps): ReactElement {
  const styles = useStyles();
  const isStacked = useIsLargeText();
  const description = describeProduct(product);
  const price = formatPrice(product.priceCents, product.currency);
  const priceText = (
    <Text variant="rowTitle" isTabular>
      {price}
    </Text>
  );

  return (
    <ScalePressable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={`${product.name}, ${price}, ${description}`}
      onPress={() => onSelect(product.id)}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <RowContent
        icon={PRODUCT_ICONS[product.type]}
        tone={isSelected ? 'accent' : 'neutral'}
        title={product.name}
        subtitle={description}
        trailing={
          <>
            {!isStacked && priceText}
            <Icon
              icon={isSelected ? CircleCheck : Circle}
              color={isSelected ? 'accent' : 'controlBorder'}
              size={22}
            />
          </>
        }
      >
        {isStacked && priceText}
      </RowContent>
    </ScalePressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Border and padding add up to 2 in both states, so that selecting moves nothing.
  option: {
    minHeight: 66,
    justifyContent: 'center',
    padding: 1,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
    backgroundColor: colors.cardBackground,
  },
  selectedOption: { padding: 0, borderWidth: 2, borderColor: colors.accent },
}));
