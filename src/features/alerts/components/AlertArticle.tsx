import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../../api/types';
import {
  Card,
  Divider,
  IconText,
  LabelledGroup,
  Text,
} from '../../../components/ui';
import { spacing } from '../../../theme';
import { formatAlertPeriod } from '../utils/alertText';
import { AlertBadges } from './AlertBadges';

interface AlertArticleProps {
  alert: Schemas['Alert'];
  now: Date;
  /** Hides the period, which is wrong for an alert that ended early. */
  hasEnded: boolean;
}

/** The full text of an alert. */
export function AlertArticle({
  alert,
  now,
  hasEnded,
}: AlertArticleProps): ReactElement {
  const { t } = useTranslation('alerts');
  const hasBody = alert.body !== '' && alert.body !== alert.title;

  return (
    <Card style={styles.card}>
      <LabelledGroup accessibilityLabel={t(`effects.${alert.effect}`)}>
        <AlertBadges alert={alert} />
      </LabelledGroup>
      <Text role="heading" variant="sheetTitle">
        {alert.title}
      </Text>
      {!hasEnded && (
        <LabelledGroup
          accessibilityLabel={formatAlertPeriod(alert, now, 'spokenPeriod')}
        >
          <IconText icon={Clock} text={formatAlertPeriod(alert, now)} />
        </LabelledGroup>
      )}
      {hasBody && (
        <>
          <Divider />
          <Text selectable color="foregroundSecondary">
            {alert.body}
          </Text>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
