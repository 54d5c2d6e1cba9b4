import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Card, LinkButton, ListRow } from '../../../../components/ui';
import { useIsLargeText } from '../../../../hooks/useIsLargeText';
import { formatSpokenDistance } from '../../../../utils/quantityFormat';
import { joinPhrases } from '../../../../utils/textJoin';
import { StaleDataBanner } from '../../../stops';
import type { NearbyResults } from '../../hooks/useNearbyResults';
import { TYPE_APPEARANCES } from '../../utils/appearances';
import { describePartialRadius } from '../../utils/nearbyLabels';

/** What is outdated or missing in `results`. */
export function ListNotices({
  results,
}: {
  results: NearbyResults;
}): ReactElement {
  const { t } = useTranslation(['nearby', 'stops']);
  const { partialRadiusMeters } = results;

  return (
    <>
      <StaleDataBanner
        error={results.error}
        updatedAtMs={results.updatedAtMs}
      />
      {partialRadiusMeters !== null && (
        <Banner
          variant="info"
          message={describePartialRadius(partialRadiusMeters)}
          accessibilityLabel={describePartialRadius(
            partialRadiusMeters,
            formatSpokenDistance,
          )}
        />
      )}
      {results.isRealtimeUnavailable && (
        <Banner variant="warning" message={t('stops:realtimeUnavailable')} />
      )}
      {results.unavailableTypes.length > 0 && (
        <UnavailableTypesCard results={results} />
      )}
    </>
  );
}

function UnavailableTypesCard({
  results: { unavailableTypes, refetch },
}: {
  results: NearbyResults;
}): ReactElement {
  const { t } = useTranslation(['nearby', 'common']);
  const isLargeText = useIsLargeText();
  const retryButton = (
    <LinkButton label={t('common:actions.retry')} onPress={refetch} />
  );
  const [firstType] = unavailableTypes;
  const content =
    unavailableTypes.length === 1
      ? {
          icon: TYPE_APPEARANCES[firstType].icon,
          title: t(`unavailable.${firstType}`),
        }
      : {
          icon: CloudOff,
          title: t('unavailable.several'),
          subtitle: joinPhrases(
            unavailableTypes.map(type => t(`filters.${type}`)),
          ),
        };

  return (
    <Card hasPadding={false}>
      <ListRow {...content} accessory={!isLargeText && retryButton} />
      {isLargeText && retryButton}
    </Card>
  );
}
