import SystemPicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { ConfirmDialog } from '../../components/modals/ConfirmDialog';
import { LOCALES } from '../../constants/languages';
import { useLanguage } from '../../i18n';
import { getTimeZone } from '../../i18n/moment';
import type { DateTimePickerProps } from '../interfaces';

/** The iOS picker is an inline view, so it needs a dialog around it. */
function IosDateTimePicker({
  title,
  value,
  onConfirm,
  onCancel,
  ...pickerProps
}: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [selectedValue, setSelectedValue] = useState(value);

  return (
    <ConfirmDialog
      title={title}
      confirmLabel={t('actions.done')}
      onConfirm={() => onConfirm(selectedValue)}
      onCancel={onCancel}
    >
      <SystemPicker
        {...pickerProps}
        display="spinner"
        locale={LOCALES[language]}
        timeZoneName={getTimeZone()}
        value={selectedValue}
        onValueChange={(_event, date) => setSelectedValue(date)}
        style={styles.picker}
      />
    </ConfirmDialog>
  );
}

function AndroidDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      is24Hour: true,
      timeZoneName: getTimeZone(),
      onValueChange: (_event, date) => onConfirm(date),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
  }, [mode]);

  return null;
}

export const NativeDateTimePicker =
  Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker;

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
