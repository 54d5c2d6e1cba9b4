import Route from 'lucide-react-native/icons/route';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { Card, ListRow } from '../../../components/ui';
import { joinPhrases } from '../../../utils/textJoin';
import { getCoverage, type NetworkLines } from '../utils/coverage';
import { CoverageSheet } from './CoverageSheet';

interface NetworkCoverageProps {
  product: Schemas['Product'];
  networks: Schemas['Network'][];
}

function joinNames(networks: NetworkLines[]): string {
  return joinPhrases(networks.map(({ name }) => name));
}

/** Says where `product` is valid, and opens the list of lines. Says nothing if the region's data does not. */
export function NetworkCoverage({
  product,
  networks,
}: NetworkCoverageProps): ReactElement | null {
  const { t } = useTranslation('tickets');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const coverage = getCoverage(networks, product.id);
  const { covered, uncovered } = coverage;
  if (covered.length === 0) {
    return null;
  }

  const lineCount = covered.flatMap(({ lines }) => lines).length;
  const hasSplitOperator = uncovered.some(({ name }) =>
    covered.some(network => network.name === name),
  );

  function describeExceptions(): string {
    if (uncovered.length === 0) {
      return joinNames(covered);
    }
    return hasSplitOperator
      ? t('coverage.someExcluded')
      : t('coverage.summary', {
          covered: joinNames(covered),
          uncovered: joinNames(uncovered),
        });
  }

  return (
    <Card hasPadding={false}>
      <ListRow
        icon={Route}
        title={t('coverage.lineCount', { count: lineCount })}
        subtitle={describeExceptions()}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <CoverageSheet
          productName={product.name}
          coverage={coverage}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}
