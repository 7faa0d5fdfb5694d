import { useState, type ReactElement } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { useHasRecords } from '../../../hooks/useRecords';
import { useNavigate } from '../../../navigation/useNavigate';
import { recipeKind } from '../kinds';
import { RecipeList } from './RecipeList';

const NO_MATCH_STATE = <EmptyState icon="search" message="No recipe matches. Try another word." />;

export function RecipeLibrary(): ReactElement {
  const { open } = useNavigate();
  const hasRecipes = useHasRecords(recipeKind);
  const [query, setQuery] = useState('');

  if (!hasRecipes) {
    return <EmptyState icon="book-open" message="No recipes yet. Share one from your browser, or write your own." />;
  }
  return (
    <RecipeList
      searchLabel="Search by title or ingredient"
      query={query}
      onQueryChange={setQuery}
      onSelect={({ id }) => open({ name: 'Recipe', params: { recipeId: id } })}
      empty={NO_MATCH_STATE}
    />
  );
}
