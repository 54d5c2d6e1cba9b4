import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../dev/testing';
import { describeOnPlatform } from '../../../../dev/testing/platform';
import { NativeDateTimePicker } from '../NativeDateTimePicker';

const selectedDate = new Date('2027-01-11T09:30:00+01:00');

function buildPicker(onConfirm = jest.fn()) {
  return (
    <NativeDateTimePicker
      mode="time"
      title="Time"
      value={new Date()}
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />
  );
}

describeOnPlatform('ios', () => {
  it("confirms with Done the time chosen in the region's zone", async () => {
    const onConfirm = jest.fn();
    renderWithProviders(buildPicker(onConfirm));

    fireEvent(
      screen.UNSAFE_getByProps({ timeZoneName: 'Europe/Paris' }),
      'valueChange',
      {},
      selectedDate,
    );
    await userEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm).toHaveBeenCalledWith(selectedDate);
  });
});

describeOnPlatform('android', () => {
  it("confirms the time chosen in the region's zone", () => {
    const onConfirm = jest.fn();
    renderWithProviders(buildPicker(onConfirm));

    const [dialog] = jest.mocked(DateTimePickerAndroid.open).mock.calls[0];
    dialog.onValueChange?.(
      { nativeEvent: { timestamp: 0, utcOffset: 60 } },
      selectedDate,
    );

    expect(dialog.timeZoneName).toBe('Europe/Paris');
    expect(onConfirm).toHaveBeenCalledWith(selectedDate);
  });

  it('does not reset the open dialog when its parent renders again', () => {
    renderWithProviders(buildPicker());

    screen.rerender(buildPicker());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});
