import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

const SHORT_TOAST_DURATION_MS = 3_000;
const LONG_TOAST_DURATION_MS = 6_000;

export function showSuccessToast(message: string, action?: ToastAction): void {
  const visibilityTime = action ? LONG_TOAST_DURATION_MS : SHORT_TOAST_DURATION_MS;
  Toast.show({ type: 'success', text1: message, props: { action }, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(message: string): void {
  Toast.show({ type: 'error', text1: message, visibilityTime: LONG_TOAST_DURATION_MS });
  AccessibilityInfo.announceForAccessibility(message);
}

export function playSuccessHaptic(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}

export function playErrorHaptic(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
}

export function playSelectionHaptic(): void {
  void Haptics.selectionAsync();
}
