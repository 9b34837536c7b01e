import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { NavigationContainer } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';

import { NativeDateTimePicker } from '@/components/ui/NativeDateTimePicker';
import { OverlayProvider } from '@/context/OverlayContext';
import type { DateTimePickerProps } from '@/services/appServices';
import { advanceTime } from '@/test/clock';
import { setPlatform } from '@/test/device';
import { pressButton } from '@/test/pressButton';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };
const SELECTED_DATE = new Date('2027-03-15T16:30');
const MODE_CASES = [
  { mode: 'date', value: '2027-01-12', expectedValue: '2027-03-15' },
  { mode: 'time', value: '09:00', expectedValue: '16:30' },
] as const;

async function renderPicker(mode: DateTimePickerProps['mode'], value: string) {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <NavigationContainer>
      <OverlayProvider>
        <NativeDateTimePicker title="Start" mode={mode} value={value} {...handlers} />
      </OverlayProvider>
    </NavigationContainer>,
  );
  await advanceTime(0);
  return handlers;
}

describe('on iOS', () => {
  function getPickerProps() {
    return jest.mocked(DateTimePicker).mock.lastCall[0];
  }

  test.each(MODE_CASES)('confirms the $mode on Done', async ({ mode, value, expectedValue }) => {
    const { onConfirm } = await renderPicker(mode, value);
    act(() => getPickerProps().onValueChange(CHANGE_EVENT, SELECTED_DATE));

    await pressButton('Done');

    expect(onConfirm.mock.calls).toEqual([[expectedValue]]);
  });

  test('passes a time to the picker as a date in the current year', async () => {
    await renderPicker('time', '09:00');

    expect(getPickerProps().value).toEqual(new Date('2027-01-01T09:00'));
  });
});

describe('on Android', () => {
  beforeEach(() => setPlatform('android'));

  function getDialogOptions() {
    return jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
  }

  test.each(MODE_CASES)('confirms the $mode on OK', async ({ mode, value, expectedValue }) => {
    const { onConfirm } = await renderPicker(mode, value);

    getDialogOptions().onValueChange(CHANGE_EVENT, SELECTED_DATE);

    expect(onConfirm.mock.calls).toEqual([[expectedValue]]);
  });

  test('cancels when the dialog is dismissed', async () => {
    const { onCancel } = await renderPicker('date', '2027-01-12');

    getDialogOptions().onDismiss();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});
