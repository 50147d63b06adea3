import { QueryPlaceholder } from '../../../components/QueryPlaceholder';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useDrafts } from '../../../contexts/DraftContext';
import { useRecipeAsDish } from '../../../hooks/input/useReviewQueries';
import { useList } from '../../../hooks/lists/useLists';
import type { RecipeReviewParams, ScreenProps } from '../../../navigation/types';
import { Review } from './Review';

const MAX_QUOTE_LENGTH = 120;

interface RecipeReviewProps extends RecipeReviewParams {
  listId: string;
  onCompleted: () => void;
}

function RecipeReview({ listId, onCompleted, ...params }: RecipeReviewProps) {
  const { data: dish, error, refetch } = useRecipeAsDish(params);
  if (dish)
    return (
      <Review listId={listId} result={{ items: [], dishes: [dish], unplannedMealCount: 0 }} onCompleted={onCompleted} />
    );
  return <QueryPlaceholder errorTitle="Couldn’t check the ingredients" error={error} onRetry={refetch} />;
}

function quoteText(text: string): string {
  return `“${text
    .trim()
    .slice(0, MAX_QUOTE_LENGTH)
    .replace(/\s*\n\s*/g, ', ')}”`;
}

export function ParseReviewScreen({ navigation, route: { params } }: ScreenProps<'ParseReview'>) {
  const { listId } = params;
  const listName = useList(listId)?.name;
  const { removeFromDraft } = useDrafts();

  if ('recipe' in params) {
    return (
      <Screen>
        <ScreenHeader title="Check your items" subtitle={listName && `For ${listName}`} />
        <RecipeReview {...params} onCompleted={() => navigation.popTo('ListDetail', { listId })} />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader title="Check your items" subtitle={quoteText(params.text)} />
      <Review
        {...params}
        onCompleted={() => {
          removeFromDraft(listId, params.text);
          navigation.goBack();
        }}
      />
    </Screen>
  );
}
