import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card, RowCard } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { SectionTitle } from '../../../components/SectionTitle';
import { ServingsStepper } from '../../../components/ServingsStepper';
import { Sheet } from '../../../components/Sheet';
import { useLists } from '../../../hooks/lists/useLists';
import type { RecipeDto } from '../../../services/generated';
import { describeProgress } from '../../../utils/listProgress';
import { RecipePicture } from '../RecipePicture';
import { NewListSheet } from '../../lists/NewListSheet';

interface AddToListSheetProps {
  recipe: RecipeDto;
  servings: number;
  onChangeServings: (servings: number) => void;
  isVisible: boolean;
  onClose: () => void;
}

export function AddToListSheet({ recipe, servings, onChangeServings, isVisible, onClose }: AddToListSheetProps) {
  const navigation = useNavigation();
  const editableLists = useLists().filter(list => !list.isReadOnly);
  const [isCreatingList, setIsCreatingList] = useState(false);

  function reviewIngredients(listId: string) {
    onClose();
    const { name, ingredients } = recipe;
    navigation.navigate('ParseReview', {
      listId,
      recipe: { name, servings: recipe.servings, ingredients },
      targetServings: servings,
    });
  }

  function startNewList() {
    onClose();
    setIsCreatingList(true);
  }

  return (
    <>
      <Sheet title="Add recipe to list" isVisible={isVisible} onClose={onClose}>
        <Card className="flex-row flex-wrap items-center justify-end gap-3 p-3">
          <View className="min-w-32 flex-1 flex-row items-center gap-3">
            <RecipePicture illustration={recipe.illustration} size={44} />
            <AppText variant="item" numberOfLines={2} className="flex-1">
              {recipe.name}
            </AppText>
          </View>
          <ServingsStepper servings={servings} onChange={onChangeServings} />
        </Card>
        <SectionTitle title="Choose a list" />
        <RowCard>
          {editableLists.map(list => (
            <Row
              key={list.id}
              icon={ListChecks}
              title={list.name}
              subtitle={describeProgress(list.rows)}
              onPress={() => reviewIngredients(list.id)}
            />
          ))}
          <Row icon={Plus} title="New list" onPress={startNewList} />
        </RowCard>
      </Sheet>
      <NewListSheet isVisible={isCreatingList} onClose={() => setIsCreatingList(false)} onCreated={reviewIngredients} />
    </>
  );
}
