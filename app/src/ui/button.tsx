import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import type { IconName } from './icons';
import { CountBadge } from './tag';
import { Text } from './text';
import { PAGE_MARGIN, RADII, useColors, useIsCramped, type ColorName } from './theme';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { background: 'action', tone: 'onAction' },
  secondary: { background: 'actionFill', tone: 'action' },
  danger: { background: 'dangerFill', tone: 'danger' },
  card: { background: 'card', tone: 'ink' },
  link: { background: null, tone: 'action' },
  quiet: { background: null, tone: 'muted' },
  plain: { background: null, tone: 'ink' },
} as const;
type Variant = keyof typeof VARIANTS;

function useVariant(variant: Variant): { backgroundColor: string; tone: ColorName } {
  const colors = useColors();
  const { background, tone } = VARIANTS[variant];
  return { backgroundColor: background ? colors[background] : 'transparent', tone };
}

interface ButtonProps {
  label: string;
  accessibleLabel?: string;
  icon?: IconName;
  variant?: Variant;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Shares a row's spare width with its siblings. */
  grows?: boolean;
  onPress: () => void;
}

export function Button({
  label,
  accessibleLabel,
  icon,
  variant = 'primary',
  isBusy = false,
  isDisabled,
  grows,
  onPress,
}: ButtonProps): ReactNode {
  const { backgroundColor, tone } = useVariant(variant);
  const hasRoomForIcon = !useIsCramped() || !grows;
  return (
    <Touchable
      aria-label={accessibleLabel ?? label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }, grows && styles.growing]}
    >
      {isBusy ? (
        <Spinner tone={tone} />
      ) : (
        icon && hasRoomForIcon && <Icon name={icon} tone={tone} />
      )}
      <Text variant="strong" tone={tone} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

export function Spinner({ tone = 'muted' }: { tone?: ColorName }): ReactNode {
  return <ActivityIndicator aria-hidden color={useColors()[tone]} />;
}

interface IconButtonProps extends Pick<
  ButtonProps,
  'label' | 'variant' | 'isDisabled' | 'onPress'
> {
  icon: IconName;
  isFilled?: boolean;
  badgeCount?: number;
}

export function IconButton({
  label,
  icon,
  variant = 'plain',
  isDisabled,
  isFilled,
  badgeCount = 0,
  onPress,
}: IconButtonProps): ReactNode {
  const { backgroundColor, tone } = useVariant(variant);
  return (
    <Touchable
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.iconButton, { backgroundColor }]}
    >
      <Icon name={icon} size={variant === 'quiet' ? 18 : 22} tone={tone} isFilled={isFilled} />
      <View style={styles.badge}>
        <CountBadge count={badgeCount} />
      </View>
    </Touchable>
  );
}

export function FloatingButton({
  label,
  icon = 'add',
  onPress,
}: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>): ReactNode {
  return (
    <View style={styles.floating}>
      <Button icon={icon} label={label} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: RADII.medium,
  },
  growing: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 8 },
  iconButton: { alignItems: 'center', borderRadius: RADII.pill },
  badge: { position: 'absolute', top: 0, right: 0 },
  floating: {
    position: 'absolute',
    right: PAGE_MARGIN,
    bottom: PAGE_MARGIN,
    borderRadius: RADII.pill,
    overflow: 'hidden',
    boxShadow: '0 4px 12px #0B253040',
  },
});
