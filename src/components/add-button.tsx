import type { ReactElement } from 'react';

import { Icon } from './icon';
import { PressableScale } from './pressable-scale';

/** The padding that lets a list's last row scroll clear of the add button. */
export const LIST_PADDING_WITH_ADD_BUTTON = { paddingHorizontal: 16, paddingBottom: 88 };

type AddButtonProps = { label: string; onPress(): void };

export function AddButton({ label, onPress }: AddButtonProps): ReactElement {
  return (
    <PressableScale
      aria-label={label}
      onPress={() => onPress()}
      className="absolute bottom-4 right-4 h-14 w-14 items-center justify-center rounded-button bg-primary"
      style={{ boxShadow: '0 4px 12px #00000040' }}
    >
      <Icon name="add" size={28} color="onPrimary" />
    </PressableScale>
  );
}
