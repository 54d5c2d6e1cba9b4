import type { Meta, StoryObj } from '@storybook/react';
import type { ReactElement } from 'react';
import { action } from 'storybook/actions';
import { userFixture } from '../../../../dev/fixtures/account';
import { ApiError } from '../../../api/errors';
import { DEFAULT_SETTINGS } from '../../../store/settings';
import { DeletedAccountDialog } from '../components/settings/DeletedAccountDialog';
import { DeletionDialog } from '../components/settings/DeletionDialog';
import { LanguageSheet } from '../components/settings/LanguageSheet';
import { OtherDevicesDialog } from '../components/settings/OtherDevicesDialog';
import { SignOutDialog } from '../components/settings/SignOutDialog';
import { AccountScreenView } from './AccountScreen.view';

const idleStatus = { isPending: false, isRetrying: false, error: null };
const dialogActions = {
  onConfirm: action('onConfirm'),
  onCancel: action('onCancel'),
};

const meta = {
  title: 'Account/Account',
  component: AccountScreenView,
  args: {
    sessionStatus: 'signedIn',
    user: userFixture,
    settings: { ...DEFAULT_SETTINGS, stepFreeDefault: true, speechRate: 1.25 },
    notificationPermission: 'granted',
    isSpeaking: false,
    onChangeSettings: action('onChangeSettings'),
    onNavigate: action('onNavigate'),
    onOpenModal: action('onOpenModal'),
    onRequestNotifications: action('onRequestNotifications'),
    onToggleSample: action('onToggleSample'),
  },
} satisfies Meta<typeof AccountScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

function createModalStory(modal: ReactElement): Story {
  return {
    render: args => (
      <>
        <AccountScreenView {...args} />
        {modal}
      </>
    ),
  };
}

export const SignedIn: Story = {};

export const Guest: Story = {
  args: { sessionStatus: 'guest', user: undefined, settings: DEFAULT_SETTINGS },
};

export const SessionExpired: Story = {
  args: { sessionStatus: 'expired', user: undefined },
};

export const SessionEnded: Story = {
  args: { sessionStatus: 'ended', user: undefined },
};

export const UserNotLoaded: Story = { args: { user: undefined } };

export const LongContactDetails: Story = {
  args: {
    user: {
      ...userFixture,
      displayName: 'Example Rider With A Name That Needs Two Lines',
      email: 'example.rider.with.a.long.address@mail.example.org',
    },
  },
};

export const SpeakingSample: Story = { args: { isSpeaking: true } };

export const NotificationsRequestable: Story = {
  args: { notificationPermission: 'requestable' },
};

export const NotificationsBlocked: Story = {
  args: { notificationPermission: 'blocked' },
};

export const Language = createModalStory(
  <LanguageSheet
    selectedLanguage="system"
    onSelect={action('onSelect')}
    onClose={action('onClose')}
  />,
);

export const SignOut = createModalStory(
  <SignOutDialog usableTicketCount={0} isPending={false} {...dialogActions} />,
);

export const SignOutWithTickets = createModalStory(
  <SignOutDialog usableTicketCount={1} isPending={false} {...dialogActions} />,
);

export const OtherDevices = createModalStory(
  <OtherDevicesDialog status={idleStatus} {...dialogActions} />,
);

export const OtherDevicesFailed = createModalStory(
  <OtherDevicesDialog
    status={{ ...idleStatus, error: new ApiError('offline') }}
    {...dialogActions}
  />,
);

export const DeletionWithTickets = createModalStory(
  <DeletionDialog
    usableTicketCount={3}
    status={idleStatus}
    {...dialogActions}
  />,
);

export const DeletionWithPendingOrder = createModalStory(
  <DeletionDialog
    usableTicketCount={3}
    hasPendingOrder
    status={idleStatus}
    {...dialogActions}
  />,
);

export const DeletionPending = createModalStory(
  <DeletionDialog
    usableTicketCount={0}
    status={{ ...idleStatus, isPending: true }}
    {...dialogActions}
  />,
);

export const DeletionFailed = createModalStory(
  <DeletionDialog
    usableTicketCount={0}
    status={{ ...idleStatus, error: new ApiError('offline') }}
    {...dialogActions}
  />,
);

export const DeletionCheckFailed = createModalStory(
  <DeletionDialog
    usableTicketCount={0}
    hasCheckFailed
    status={idleStatus}
    {...dialogActions}
  />,
);

export const DeletedElsewhere: Story = {
  ...Guest,
  ...createModalStory(
    <DeletedAccountDialog
      onSignIn={action('onSignIn')}
      onClose={action('onClose')}
    />,
  ),
};
