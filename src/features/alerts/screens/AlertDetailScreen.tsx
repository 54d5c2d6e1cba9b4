import type { ReactElement } from 'react';
import { useLinks } from '../../../hooks/useLinks';
import type { RootScreenProps } from '../../../types/navigation';
import { useAlert } from '../hooks/useAlert';
import { AlertDetailView } from './AlertDetailScreen.view';

type AlertDetailScreenProps = RootScreenProps<'AlertDetail'>;

export function AlertDetailScreen(props: AlertDetailScreenProps): ReactElement {
  // A second notification changes the params of the open screen, and useAlert keeps state per alert.
  return <AlertDetail key={props.route.params.alertId} {...props} />;
}

function AlertDetail({
  navigation,
  route,
}: AlertDetailScreenProps): ReactElement {
  const { refetch, ...alertState } = useAlert(route.params.alertId);
  const { openUrl } = useLinks();

  return (
    <AlertDetailView
      {...alertState}
      onRefresh={refetch}
      onOpenAlerts={() => navigation.popTo('Alerts')}
      onOpenLine={lineId => navigation.navigate('Line', { lineId })}
      onOpenUrl={openUrl}
      onBack={navigation.goBack}
    />
  );
}
