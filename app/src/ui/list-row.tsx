import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Column, Row } from './layout';
import { Text } from './text';
import type { ColorName } from './theme';
import { Touchable } from './touchable';

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  leading?: ReactNode;
  titleAccessory?: ReactNode;
  /** Part of the pressable area. */
  trailing?: ReactNode;
  /** Controls of their own, beside the pressable area. */
  actions?: ReactNode;
  tone?: ColorName;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  onPress: () => void;
}

export function ListRow({
  title,
  detail,
  icon,
  leading,
  titleAccessory,
  trailing,
  actions,
  tone,
  isChecked,
  onPress,
}: ListRowProps): ReactNode {
  return (
    <Row gap={4}>
      <Touchable
        role={isChecked === undefined ? 'button' : 'checkbox'}
        aria-checked={isChecked}
        onPress={() => onPress()}
        style={styles.target}
      >
        <Row gap={12}>
          {icon ? <Icon name={icon} size={22} tone={tone ?? 'action'} /> : leading}
          <Column grows>
            <Row gap={4}>
              <Text variant="strong" tone={tone} numberOfLines={2}>
                {title}
              </Text>
              {titleAccessory}
            </Row>
            {detail ? (
              <Text variant="detail" numberOfLines={2}>
                {detail}
              </Text>
            ) : null}
          </Column>
          {trailing}
          {isChecked !== undefined && (
            <Icon name={isChecked ? 'check' : 'add'} tone={isChecked ? 'good' : 'muted'} />
          )}
        </Row>
      </Touchable>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({ target: { flex: 1, minHeight: 48 } });
