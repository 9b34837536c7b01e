import { screen } from '@testing-library/react-native';

import { advanceTime } from '@/test/clock';

/** Unmounts the app after the throttled cache write, so that only storage reaches the next render. */
export async function quitApp() {
  await advanceTime(2_000);
  screen.unmount();
}
