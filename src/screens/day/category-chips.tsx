import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Chip } from '../../components/chip';
import { Text } from '../../components/text';
import { selectCategories } from '../../store/categories/categoriesSlice';
import { useAppSelector } from '../../store/hooks';
import { toggleValue } from '../../utils/toggleValue';

type CategoryChipsProps = { selectedIds: string[]; onChange(selectedIds: string[]): void };

export function CategoryChips({ selectedIds, onChange }: CategoryChipsProps): ReactElement {
  // An archived category stays on the days that already have it.
  const [initialIds] = useState(selectedIds);
  const categories = useAppSelector(selectCategories).filter(
    ({ id, archived }) => !archived || initialIds.includes(id),
  );
  return (
    <View>
      <Text variant="detailStrong" color="muted" className="px-1 pb-1">
        {categories.length > 0 ? 'What was it for?' : 'You can add categories in Settings.'}
      </Text>
      <View className="flex-row flex-wrap gap-x-1.5">
        {categories.map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            tone="essentials"
            label={name}
            isSelected={selectedIds.includes(id)}
            onPress={() => onChange(toggleValue(selectedIds, id))}
          />
        ))}
      </View>
    </View>
  );
}
