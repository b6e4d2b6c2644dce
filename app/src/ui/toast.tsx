import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { describeError } from '../i18n/describe-error';
import { Text } from './text';
import { PAGE_MARGIN, RADII, useColors } from './theme';

// Below a screen's header, so that a toast never covers the back button.
const TOP_CLEARANCE = 60;
const HOST_HANDOVER_MS = 50;

export function showToast(message: string): void {
  // Deferred, so that a sheet that is closing has removed its own host first.
  setTimeout(() => Toast.show({ type: 'message', text1: message }), HOST_HANDOVER_MS);
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(describeError(error));
}

function ToastBody({ message }: { message: string }): ReactNode {
  return (
    <View role="alert" style={[styles.toast, { backgroundColor: useColors().ink }]}>
      <Text variant="label" tone="page">
        {message}
      </Text>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  message: ({ text1, isVisible }) => (isVisible && text1 ? <ToastBody message={text1} /> : null),
};

/** A modal needs its own host, because it covers the app's. */
export function ToastHost(): ReactNode {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + TOP_CLEARANCE} />;
}

const styles = StyleSheet.create({
  toast: {
    marginHorizontal: PAGE_MARGIN,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADII.medium,
  },
});
