import type { Meta, StoryObj } from '@storybook/react';
import { useEffect, type ComponentProps, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { action } from 'storybook/actions';
import { userFixture } from '../../../../dev/fixtures/account';
import { ApiError } from '../../../api/errors';
import { DiscardDialog } from '../components/DiscardDialog';
import {
  ContactDetailsScreenView,
  type ContactFormValues,
} from './ContactDetailsScreen.view';
import { SessionExpiredView } from './SessionExpired.view';

interface StoryProps extends Omit<
  ComponentProps<typeof ContactDetailsScreenView>,
  'control'
> {
  values: ContactFormValues;
}

function ContactDetailsWithForm({
  values,
  ...viewProps
}: StoryProps): ReactElement {
  const { control, trigger } = useForm({ defaultValues: values });

  useEffect(() => {
    trigger();
  }, [trigger]);

  return <ContactDetailsScreenView {...viewProps} control={control} />;
}

function ExpiredContactDetails(): ReactElement {
  const { t } = useTranslation('account');

  return (
    <SessionExpiredView
      title={t('contact.title')}
      onBack={action('onBack')}
      onSignIn={action('onSignIn')}
    />
  );
}

const idleStatus = { isPending: false, isRetrying: false, error: null };

const meta = {
  title: 'Account/Contact details',
  component: ContactDetailsWithForm,
  args: {
    values: { displayName: 'Example Rider', phone: '06 39 98 00 00' },
    email: userFixture.email,
    loadError: null,
    isDirty: true,
    saveStatus: idleStatus,
    onBack: action('onBack'),
    onChangeEmail: action('onChangeEmail'),
    onRetry: action('onRetry'),
    onSave: action('onSave'),
  },
} satisfies Meta<typeof ContactDetailsWithForm>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Empty: Story = {
  args: { values: { displayName: '', phone: '' }, isDirty: false },
};

export const Edited: Story = {};

export const PhoneInvalid: Story = {
  args: { values: { displayName: 'Example Rider', phone: '06 39' } },
};

export const Saving: Story = {
  args: { saveStatus: { ...idleStatus, isPending: true } },
};

export const SaveFailed: Story = {
  args: { saveStatus: { ...idleStatus, error: new ApiError('server') } },
};

export const Discard: Story = {
  render: args => (
    <>
      <ContactDetailsWithForm {...args} />
      <DiscardDialog
        onConfirm={action('onConfirm')}
        onCancel={action('onCancel')}
      />
    </>
  ),
};

export const Loading: Story = { args: { email: undefined } };

export const LoadFailed: Story = {
  args: { email: undefined, loadError: new ApiError('offline') },
};

export const SessionExpired: Story = {
  render: () => <ExpiredContactDetails />,
};
