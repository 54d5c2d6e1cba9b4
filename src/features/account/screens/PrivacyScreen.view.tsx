import LogOut from 'lucide-react-native/icons/log-out';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Star from 'lucide-react-native/icons/star';
import Ticket from 'lucide-react-native/icons/ticket';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layout';
import {
  Banner,
  ListCard,
  ListRow,
  SectionHeader,
} from '../../../components/ui';

const TOPIC_ICONS = {
  position: MapPin,
  searches: Search,
  contact: UserRound,
  favourites: Star,
  tickets: Ticket,
  signOut: LogOut,
  deletion: Trash,
};

const SECTIONS = [
  { name: 'everyone', topics: ['position', 'searches'] },
  { name: 'account', topics: ['contact', 'favourites', 'tickets'] },
  { name: 'erasure', topics: ['signOut', 'deletion'] },
] as const;

export function PrivacyScreenView({
  onBack,
}: {
  onBack: () => void;
}): ReactElement {
  const { t } = useTranslation('account');

  return (
    <Screen title={t('privacy.title')} onBack={onBack}>
      <Banner
        variant="success"
        icon={ShieldCheck}
        message={t('privacy.summary')}
        detail={t('privacy.summaryDetail')}
      />
      {SECTIONS.map(({ name, topics }) => (
        <Fragment key={name}>
          <SectionHeader title={t(`privacy.sections.${name}`)} />
          <ListCard>
            {topics.map(topic => (
              <ListRow
                key={topic}
                icon={TOPIC_ICONS[topic]}
                tone="accent"
                title={t(`privacy.topics.${topic}.title`)}
                subtitle={t(`privacy.topics.${topic}.text`)}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
    </Screen>
  );
}
