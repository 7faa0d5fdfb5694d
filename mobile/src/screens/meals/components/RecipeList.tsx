import { memo, useCallback, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { ItemList } from '../../../components/ItemList';
import { Row } from '../../../components/Row';
import { SearchField } from '../../../components/SearchField';
import { StoredImage } from '../../../components/StoredImage';
import { useAllRecords } from '../../../hooks/useRecords';
import { useValueAfterFrame } from '../../../hooks/useValueAfterFrame';
import { themedStyles } from '../../../theme';
import { counted } from '../../../utils/text';
import { recipeKind, type Recipe } from '../kinds';
import { isGroupHeading } from '../rules/ingredient';
import { searchRecipes, type RecipeMatch } from '../rules/search';

interface RecipeListProps {
  searchLabel: string;
  query: string;
  onQueryChange: (query: string) => void;
  onSelect: (recipe: Recipe) => void;
  header?: ReactElement;
  empty?: ReactElement;
}

const getMatchKey = ({ recipe }: RecipeMatch): string => recipe.id;

/** A search field above the recipes that match it. */
export function RecipeList({
  searchLabel,
  query,
  onQueryChange,
  onSelect,
  header,
  empty,
}: RecipeListProps): ReactElement {
  const styles = useStyles();
  const recipes = useAllRecords(recipeKind);
  const deferredQuery = useValueAfterFrame(query);
  const matches = useMemo(() => searchRecipes(recipes, deferredQuery), [recipes, deferredQuery]);
  const handleSelect = useLatestCallback(onSelect);
  const renderMatch = useCallback(
    (match: RecipeMatch) => <RecipeRow {...match} onSelect={handleSelect} />,
    [handleSelect],
  );
  // The same element keeps the list out of the keystroke's own frame.
  const list = useMemo(
    () => <ItemList items={matches} keyOf={getMatchKey} header={header} empty={empty} renderItem={renderMatch} />,
    [matches, header, empty, renderMatch],
  );

  return (
    <>
      <View style={styles.search}>
        <SearchField label={searchLabel} value={query} onChange={onQueryChange} />
      </View>
      {list}
    </>
  );
}

type RecipeRowProps = RecipeMatch & Pick<RecipeListProps, 'onSelect'>;

const RecipeRow = memo(function RecipeRow({ recipe, ingredient, onSelect }: RecipeRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Row
      strong
      title={recipe.title}
      subtitle={ingredient ?? describeRecipe(recipe)}
      leading={
        <View aria-hidden style={styles.thumbnail}>
          <StoredImage fileId={recipe.imageRef} label={recipe.title} icon="book-open" />
        </View>
      }
      onPress={() => onSelect(recipe)}
    />
  );
});

function describeRecipe({ ingredients, servings }: Recipe): string {
  const ingredientCount = counted(ingredients.filter((line) => !isGroupHeading(line)).length, 'ingredient');
  return servings === null ? ingredientCount : `Serves ${servings} · ${ingredientCount}`;
}

const useStyles = themedStyles(({ spacing }) => ({
  search: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, paddingBottom: spacing.md },
  thumbnail: { marginLeft: -spacing.sm, paddingVertical: spacing.sm },
}));
