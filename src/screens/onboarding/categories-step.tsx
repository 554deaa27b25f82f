import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '../../components/empty-state';
import { ListGroup, ListRow } from '../../components/list-group';
import { selectActiveCategories } from '../../store/categories/categoriesSlice';
import { selectCanAddCategory } from '../../store/categories/categoryThunks';
import { useAppSelector } from '../../store/hooks';

export function CategoriesStep(): ReactElement {
  const navigation = useNavigation();
  const categories = useAppSelector(selectActiveCategories);
  const canAddCategory = useAppSelector(selectCanAddCategory);
  return (
    <EmptyState
      variant="display"
      tone="essentials"
      icon="home-outline"
      title="What is essential?"
      message="Spending on these never breaks your run. Tap one to rename it."
    >
      <ListGroup footer="You can change these later in Settings.">
        {categories.map(({ id, name }) => (
          <ListRow
            key={id}
            icon="pricetag-outline"
            label={name}
            onPress={() => navigation.navigate('CategoryEditor', { id })}
          />
        ))}
        {canAddCategory && (
          <ListRow
            icon="add"
            label="Add a category"
            onPress={() => navigation.navigate('CategoryEditor')}
          />
        )}
      </ListGroup>
    </EmptyState>
  );
}
