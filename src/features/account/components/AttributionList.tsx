import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import type { Schemas } from '../../../api/types';
import { Icon, ListCard, ListRow } from '../../../components/ui';

interface AttributionListProps {
  attributions: Schemas['Attribution'][];
  onOpenUrl: (url: string) => void;
}

export function AttributionList({
  attributions,
  onOpenUrl,
}: AttributionListProps): ReactElement {
  return (
    <ListCard>
      {attributions.map(({ name, licence, url }, index) => (
        <ListRow
          key={index}
          title={name}
          subtitle={licence}
          trailing={
            url ? (
              <Icon icon={ExternalLink} color="foregroundMuted" size={18} />
            ) : null
          }
          onPress={url ? () => onOpenUrl(url) : undefined}
        />
      ))}
    </ListCard>
  );
}
