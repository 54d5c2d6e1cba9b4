import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ModalSheet } from '../../../components/modals';
import { LineBadge } from '../../../components/transit';
import { ListCard, ListRow, SectionHeader } from '../../../components/ui';
import { spacing } from '../../../theme';
import { joinPhrases } from '../../../utils/textJoin';
import type { Coverage } from '../utils/coverage';

const SECTIONS = ['covered', 'uncovered'] as const;

interface CoverageSheetProps {
  productName: string;
  coverage: Coverage;
  onClose: () => void;
}

/** The lines on which a product is valid, then the others. */
export function CoverageSheet({
  productName,
  coverage,
  onClose,
}: CoverageSheetProps): ReactElement {
  const { t } = useTranslation('tickets');

  return (
    <ModalSheet title={productName} onClose={onClose}>
      {SECTIONS.filter(section => coverage[section].length > 0).map(section => (
        <Fragment key={section}>
          <SectionHeader title={t(`coverage.${section}`)} />
          <ListCard>
            {coverage[section].map(({ name, lines }) => (
              <ListRow
                key={name}
                title={name}
                accessibilityLabel={t('coverage.networkLabel', {
                  name,
                  count: lines.length,
                  lines: joinPhrases(lines.map(line => line.shortName)),
                })}
              >
                <View style={styles.lines}>
                  {lines.map(line => (
                    <LineBadge key={line.id} line={line} />
                  ))}
                </View>
              </ListRow>
            ))}
          </ListCard>
        </Fragment>
      ))}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  lines: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    marginVertical: spacing.xs,
  },
});
