import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FormSheet } from '../../components/form-sheet';
import { TextField } from '../../components/text-field';
import { showToast } from '../../components/toast';
import { type EssentialCategory, essentialCategorySchema } from '../../models/category';
import type { RouteProps } from '../../navigation/routes';
import { categorySaved, selectCategory } from '../../store/categories/categoriesSlice';
import {
  addCategory,
  archiveCategory,
  renameCategory,
} from '../../store/categories/categoryThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

const formSchema = essentialCategorySchema.pick({ name: true });

export function CategoryEditorSheet({
  navigation,
  route,
}: RouteProps<'CategoryEditor'>): ReactElement {
  const dispatch = useAppDispatch();
  const category = useAppSelector((state) => selectCategory(state, route.params?.id));
  const form = useForm({
    defaultValues: { name: category?.name ?? '' },
    resolver: zodResolver(formSchema),
  });

  function saveCategory({ name }: { name: string }): boolean {
    const result = dispatch(category ? renameCategory(category, name) : addCategory(name));
    if (result.ok) showToast('Category saved');
    else if (result.reason === 'categories')
      navigation.navigate('Paywall', { limit: result.reason });
    else
      form.setError('name', {
        message: 'You already have a category with this name. Choose another.',
      });
    return result.ok;
  }

  function handleArchive(activeCategory: EssentialCategory): boolean {
    dispatch(archiveCategory(activeCategory));
    showToast('Category archived', () => dispatch(categorySaved(activeCategory)));
    return true;
  }

  return (
    <FormSheet
      title={category ? 'Edit category' : 'New category'}
      form={form}
      onSave={saveCategory}
      removeAction={
        category && { label: 'Archive this category', onRemove: () => handleArchive(category) }
      }
    >
      <TextField control={form.control} name="name" label="Name" placeholder="Medicine" />
    </FormSheet>
  );
}
