import type { ReactElement } from 'react';

import { AddButton } from '../../components/add-button';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { ControlRow, ListGroup } from '../../components/list-group';
import { StackScreen } from '../../components/screen';
import { SectionTitle } from '../../components/section-title';
import { SortableList } from '../../components/sortable-list';
import type { EssentialCategory } from '../../models/category';
import { FREE_CATEGORY_LIMIT } from '../../models/limits';
import type { RouteProps } from '../../navigation/routes';
import { useLimitedNavigation } from '../../navigation/useLimitedNavigation';
import { selectIsPro } from '../../store/billing/entitlementSlice';
import {
  categoryMoved,
  selectActiveCategories,
  selectArchivedCategories,
} from '../../store/categories/categoriesSlice';
import { restoreCategory, selectCanAddCategory } from '../../store/categories/categoryThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

export function CategoriesScreen({ navigation }: RouteProps<'Categories'>): ReactElement {
  const dispatch = useAppDispatch();
  const activeCategories = useAppSelector(selectActiveCategories);
  const archivedCategories = useAppSelector(selectArchivedCategories);
  const canAddCategory = useAppSelector(selectCanAddCategory);
  const isPro = useAppSelector(selectIsPro);
  const openLimitedRoute = useLimitedNavigation();

  function handleRestore(category: EssentialCategory): void {
    const result = dispatch(restoreCategory(category));
    if (!result.ok) navigation.navigate('Paywall', { limit: result.reason });
  }

  const header =
    activeCategories.length > 0 ? (
      <SectionTitle
        title="These never break a run"
        detail={isPro ? undefined : `${activeCategories.length} of ${FREE_CATEGORY_LIMIT}`}
      />
    ) : (
      <EmptyState
        tone="essentials"
        icon="home-outline"
        title="No categories"
        message="Add one to note what an essentials day was for."
      />
    );

  const archivedGroup = (
    <ListGroup title="Archived" footer="Archived categories stay on the days that have them.">
      {archivedCategories.map((category) => (
        <ControlRow key={category.id} icon="archive-outline" label={category.name}>
          <Button
            variant="text"
            size="small"
            label="Restore"
            accessibilityLabel={`Restore ${category.name}`}
            onPress={() => handleRestore(category)}
            className="-mr-2"
          />
        </ControlRow>
      ))}
    </ListGroup>
  );

  return (
    <StackScreen title="Essential categories">
      <SortableList
        items={activeCategories}
        getLabel={({ name }) => name}
        onMove={(move) => dispatch(categoryMoved(move))}
        onEdit={({ id }) => navigation.navigate('CategoryEditor', { id })}
        header={header}
        footer={archivedCategories.length > 0 ? archivedGroup : undefined}
      />
      <AddButton
        label="Add a category"
        onPress={() => openLimitedRoute({ name: 'CategoryEditor' }, 'categories', canAddCategory)}
      />
    </StackScreen>
  );
}
