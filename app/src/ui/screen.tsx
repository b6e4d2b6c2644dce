import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { Text } from './text';
import { PAGE_MARGIN, useColors } from './theme';

// Room for the footer and a field's error between the focused field and the keyboard.
const KEYBOARD_CLEARANCE = 120;

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** The page background, clear of the status bar. */
export function Page({ children }: { children?: ReactNode }): ReactNode {
  return (
    <Column
      grows
      style={{ backgroundColor: useColors().page, paddingTop: useSafeAreaInsets().top }}
    >
      {children}
    </Column>
  );
}

/** Content that stays above a list, within the page's margins. */
export function Toolbar({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column gap={4} style={styles.toolbar}>
      {children}
    </Column>
  );
}

export function TabHeader({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row gap={0} style={styles.tabHeader}>
      {children}
    </Row>
  );
}

interface ScreenProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, subtitle, actions, children }: ScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Page>
      <Row gap={0} style={styles.header}>
        <IconButton icon="back" label={t('common.back')} onPress={goBack} />
        <Column grows>
          <Text variant="title" role="heading" numberOfLines={1}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="detail" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {actions}
      </Row>
      {children}
    </Page>
  );
}

/** The main actions, within a thumb's reach and clear of the home bar. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  return (
    <Row
      style={[
        styles.footer,
        {
          backgroundColor: colors.card,
          borderColor: colors.line,
          paddingBottom: useSafeAreaInsets().bottom + 12,
        },
      ]}
    >
      {children}
    </Row>
  );
}

/** Scrolls its fields, and lifts its footer, clear of the keyboard. */
export function FormBody({
  footer,
  children,
}: {
  footer?: ReactNode;
  children: ReactNode;
}): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        style={styles.form}
      >
        <Column gap={16} style={{ padding: PAGE_MARGIN, paddingBottom: PAGE_MARGIN + bottom }}>
          {children}
        </Column>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <Footer>{footer}</Footer>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingHorizontal: 4, paddingVertical: 6 },
  tabHeader: { minHeight: 68, paddingTop: 8, paddingLeft: PAGE_MARGIN, paddingRight: 8 },
  toolbar: { paddingHorizontal: PAGE_MARGIN, paddingVertical: 4 },
  footer: {
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: 12,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  form: { flex: 1 },
});
