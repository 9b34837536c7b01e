import { CommonActions, useNavigation } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import type { StackParamList } from '@/navigation/types';

/** Returns SignIn, AccountLoading, Onboarding or Tabs: the first screen that RootStack declares. */
export function useHomeRouteName(): string {
  const navigation = useNavigation();
  // useNavigationState misses a change that affects only routeNames.
  return useSyncExternalStore(
    (onChange) => navigation.addListener('state', onChange),
    () => navigation.getState()?.routeNames[0] ?? 'SignIn',
  );
}

/** Returns a function that replaces the stack with the home screen and `topRouteName` above it. */
export function useResetToHome(): (topRouteName?: keyof StackParamList) => void {
  const navigation = useNavigation();
  const homeRouteName = useHomeRouteName();

  return (topRouteName) => {
    const routeNames = topRouteName ? [homeRouteName, topRouteName] : [homeRouteName];
    navigation.dispatch(CommonActions.reset({ routes: routeNames.map((name) => ({ name })) }));
  };
}
