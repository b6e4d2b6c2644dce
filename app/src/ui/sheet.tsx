import { usePathname } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { IconButton } from './button';
import { Column, Heading } from './layout';
import { FIXED_COLORS, PAGE_MARGIN, RADII, useColors } from './theme';
import { ToastHost } from './toast';

interface Sheet {
  title: string;
  content: ReactNode;
  /** Fills the screen, so that search results do not resize it. */
  isTall?: boolean;
}

// One modal, with no closing animation: iOS cannot present a modal while another is closing.
const useSheetStore = create<{ sheet: Sheet | null }>(() => ({ sheet: null }));

export function openSheet(sheet: Sheet): void {
  useSheetStore.setState({ sheet });
}

export function closeSheet(): void {
  useSheetStore.setState({ sheet: null });
}

/** Sheets get their context from here. Navigating closes the open one. */
export function SheetHost(): ReactNode {
  const { t } = useTranslation();
  const { sheet } = useSheetStore();
  const colors = useColors();
  const insets = useSafeAreaInsets();

  const pathname = usePathname();
  useEffect(() => closeSheet, [pathname]);

  if (!sheet) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={sheet.title}

      onRequestClose={closeSheet}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top + 24 }]}
      >
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={closeSheet} />
        <Animated.View
          entering={FadeInDown.duration(180)}
          style={[styles.sheet, sheet.isTall && styles.tall, { backgroundColor: colors.page }]}
        >
          <View style={styles.heading}>
            <Heading title={sheet.title}>
              <IconButton icon="close" label={t('common.close')} onPress={closeSheet} />
            </Heading>
          </View>
          <ScrollView key={sheet.title} tabIndex={0} keyboardShouldPersistTaps="handled">
            <Column
              gap={12}
              style={{
                paddingHorizontal: PAGE_MARGIN,
                paddingTop: 4,
                paddingBottom: insets.bottom + PAGE_MARGIN,
              }}
            >
              {sheet.content}
            </Column>
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
      <ToastHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: FIXED_COLORS.scrim },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADII.large, borderTopRightRadius: RADII.large },
  tall: { flexGrow: 1 },
  heading: { paddingLeft: PAGE_MARGIN, paddingRight: 4, paddingTop: 8 },
});
