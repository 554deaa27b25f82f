import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, Pressable, Switch, View } from 'react-native';

import { useColors } from '../theme/useColors';
import { Icon, type IconName } from './icon';
import { SectionTitle } from './section-title';
import { Text } from './text';

type ListGroupProps = { title?: string; footer?: string; children: ReactNode };

/** A card of rows with separators between them. */
export function ListGroup({ title, footer, children }: ListGroupProps): ReactElement {
  return (
    <View>
      {title !== undefined && <SectionTitle title={title} />}
      <View className="rounded-card bg-card">
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <View className="mx-4 h-px bg-border" />}
            {row}
          </Fragment>
        ))}
      </View>
      {footer !== undefined && (
        <Text variant="caption" color="muted" className="px-1 pt-2">
          {footer}
        </Text>
      )}
    </View>
  );
}

type ControlRowProps = {
  icon: IconName;
  label: string;
  isDestructive?: boolean;
  children?: ReactNode;
};

/** A row whose trailing control, such as a switch or a picker, takes the input. */
export function ControlRow({
  icon,
  label,
  isDestructive = false,
  children,
}: ControlRowProps): ReactElement {
  return (
    <View className="min-h-[52px] flex-row items-center gap-3 px-4 py-1">
      <Icon name={icon} color={isDestructive ? 'danger' : 'accent'} />
      <Text color={isDestructive ? 'danger' : 'text'} className="flex-1">
        {label}
      </Text>
      {children}
    </View>
  );
}

type ListRowProps = Omit<ControlRowProps, 'children'> & {
  value?: string;
  isBusy?: boolean;
  onPress(): void;
};

export function ListRow({
  value,
  isBusy = false,
  onPress,
  ...rowProps
}: ListRowProps): ReactElement {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={value ? `${rowProps.label}, ${value}` : rowProps.label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      className="active:opacity-50"
    >
      <ControlRow {...rowProps}>
        {value !== undefined && (
          <Text variant="detail" color="muted" numberOfLines={1} className="max-w-[36%]">
            {value}
          </Text>
        )}
        {isBusy && <ActivityIndicator aria-hidden color={colors.muted} />}
        {!isBusy && !rowProps.isDestructive && (
          <Icon name="chevron-forward" size={16} color="muted" />
        )}
      </ControlRow>
    </Pressable>
  );
}

type SwitchRowProps = {
  icon: IconName;
  label: string;
  value: boolean;
  onChange(value: boolean): void;
};

export function SwitchRow({ icon, label, value, onChange }: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!value)}>
      <ControlRow icon={icon} label={label}>
        <Switch
          accessibilityLabel={label}
          value={value}
          onValueChange={onChange}
          trackColor={{ true: colors.primary, false: colors.muted }}
          thumbColor={colors.onPrimary}
        />
      </ControlRow>
    </Pressable>
  );
}
