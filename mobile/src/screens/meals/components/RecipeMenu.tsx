import { useState, type ReactElement } from 'react';
import { ActionSheet, type SheetAction } from '../../../components/ActionSheet';
import { IconButton } from '../../../components/IconButton';
import { useConfirm } from '../../../context/ConfirmContext';
import { usePorts } from '../../../context/PortsContext';
import { useRecords } from '../../../hooks/useRecords';
import { useNavigate } from '../../../navigation/useNavigate';
import { deleteRecipe } from '../edits/recipes';
import type { Recipe } from '../kinds';
import { formatRecipeText } from '../rules/recipeText';

export function RecipeMenu({ recipe }: { recipe: Recipe }): ReactElement {
  const records = useRecords();
  const confirm = useConfirm();
  const { sharing } = usePorts();
  const { open, back } = useNavigate();
  const [isOpen, setIsOpen] = useState(false);

  async function handleDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this recipe?',
      message: 'It goes from both phones. Meals that you planned with it keep its title.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    back();
    deleteRecipe(records, recipe.id);
  }

  const actions: SheetAction[] = [
    {
      label: 'Edit recipe',
      icon: 'edit-2',
      onPress: () => open({ name: 'RecipeForm', params: { recipeId: recipe.id } }),
    },
    { label: 'Share as text', icon: 'share', onPress: () => sharing.shareText(formatRecipeText(recipe)) },
    { label: 'Delete recipe', icon: 'trash-2', destructive: true, onPress: handleDelete },
  ];

  return (
    <>
      <IconButton icon="more-horizontal" label="Recipe options" onPress={() => setIsOpen(true)} />
      <ActionSheet visible={isOpen} title={recipe.title} actions={actions} onClose={() => setIsOpen(false)} />
    </>
  );
}
