import { act } from '@testing-library/react-native';

/** Monday, 07:00 in America/New_York, which is the time zone of the device and the factories. */
export const FROZEN_TIME = new Date('2027-01-11T12:00:00Z');

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
