import { useState, type CSSProperties, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../src/components/modals/ConfirmDialog';
import { moment } from '../../src/i18n/moment';
import type { DateTimePickerProps } from '../../src/services';
import { fonts, radius, spacing, useTheme } from '../../src/theme';

const INPUT_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

export function BrowserDateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [inputValue, setInputValue] = useState(formatInput(value, mode));
  const [isValid, setIsValid] = useState(true);

  function confirmInput(): void {
    const date = mode === 'date' ? inputValue : formatInput(value, 'date');
    const time = mode === 'time' ? inputValue : formatInput(value, 'time');

    if (isValid) {
      onConfirm(moment(`${date}T${time}`).toDate());
    }
  }

  const inputStyle: CSSProperties = {
    padding: spacing.lg,
    border: `1px solid ${isValid ? colors.controlBorder : colors.error}`,
    borderRadius: radius.tile,
    background: 'none',
    color: colors.foreground,
    colorScheme: isDark ? 'dark' : 'light',
    font: `22px ${fonts.semibold}`,
  };
  const dateLimits = mode === 'date' && {
    min: minimumDate && formatInput(minimumDate, mode),
    max: maximumDate && formatInput(maximumDate, mode),
  };

  return (
    <ConfirmDialog
      title={title}
      confirmLabel={t('actions.done')}
      onConfirm={confirmInput}
      onCancel={onCancel}
    >
      <input
        required
        type={mode}
        aria-label={title}
        value={inputValue}
        style={inputStyle}
        {...dateLimits}
        onChange={({ target }) => {
          setInputValue(target.value);
          setIsValid(target.validity.valid);
        }}
      />
    </ConfirmDialog>
  );
}

function formatInput(instant: Date, mode: DateTimePickerProps['mode']): string {
  return moment(instant).format(INPUT_FORMATS[mode]);
}
