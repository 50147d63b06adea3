import { format } from 'date-fns/format';
import pluralize from 'pluralize';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { SkeletonRows } from '../../../components/Skeleton';
import { Tappable } from '../../../components/Tappable';
import { showErrorToast, showToast } from '../../../components/Toast';
import { useRestoreRecipeVersion } from '../../../hooks/recipes/useRecipeMutations';
import { useRecipeVersions } from '../../../hooks/recipes/useRecipes';
import type { RecipeDto, RecipeVersionDto } from '../../../services/generated';
import { RecipeComparison } from '../RecipeComparison';
import { RecipeSectionHeader } from '../RecipeSectionHeader';

function formatTime(time: string): string {
  return format(time, 'd MMM yyyy, h:mm aaa');
}

function VersionSummary({ version, onPress }: { version: RecipeVersionDto; onPress: () => void }) {
  return (
    <Tappable
      label={`View version ${version.version}, ${version.reason}`}
      onPress={onPress}
      className="flex-1 py-3 pl-4"
    >
      <AppText variant="item">Version {version.version}</AppText>
      <AppText variant="caption">{version.reason}</AppText>
      <AppText variant="caption" color="textSecondary">
        {formatTime(version.createdAt)}
      </AppText>
    </Tappable>
  );
}

export function VersionsTab({ recipe }: { recipe: RecipeDto }) {
  const { data: versions, error, refetch } = useRecipeVersions(recipe);
  const restore = useRestoreRecipeVersion(recipe.id);
  // The version outlives `isSheetVisible` so that the sheet keeps its content while it closes.
  const [viewedVersion, setViewedVersion] = useState<RecipeVersionDto | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function viewVersion(version: RecipeVersionDto) {
    setViewedVersion(version);
    setIsSheetVisible(true);
  }

  function restoreVersion(version: number) {
    setIsSheetVisible(false);
    restore.mutate(version, {
      onSuccess: () => showToast(`Version ${version} restored`),
      onError: showErrorToast,
    });
  }

  if (recipe.currentVersion === 1) {
    return (
      <EmptyState
        illustration="spiral-notepad"
        title="No earlier versions"
        message="When this recipe is edited or replaced, the old version is kept here."
      />
    );
  }
  const placeholder = error ? <ErrorBanner error={error} onRetry={refetch} /> : <SkeletonRows rowCount={3} />;
  return (
    <>
      <RecipeSectionHeader title={pluralize('earlier version', recipe.currentVersion - 1, true)} />
      {versions ? (
        <RowCard>
          <Row
            title={`Version ${recipe.currentVersion}`}
            subtitle={formatTime(recipe.updatedAt)}
            trailing={
              <View>
                <Badge label="Current" tone="primary" />
              </View>
            }
          />
          {versions.map(version => (
            <View key={version.version} className="flex-row items-center gap-2 pr-3">
              <VersionSummary version={version} onPress={() => viewVersion(version)} />
              {!recipe.isReadOnly && (
                <Button
                  label="Restore"
                  accessibleName={`Restore version ${version.version}`}
                  variant="secondary"
                  isCompact
                  isDisabled={restore.isPending}
                  onPress={() => restoreVersion(version.version)}
                />
              )}
            </View>
          ))}
        </RowCard>
      ) : (
        placeholder
      )}
      {viewedVersion && (
        <Sheet
          title={`Version ${viewedVersion.version}`}
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        >
          <AppText color="textSecondary" className="-mt-2 mb-3 px-1">
            The marks show what restoring it would change.
          </AppText>
          <RecipeComparison oldRecipe={recipe} newRecipe={viewedVersion.snapshot} />
          {!recipe.isReadOnly && (
            <Button
              label="Restore this version"
              className="mt-4"
              onPress={() => restoreVersion(viewedVersion.version)}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
