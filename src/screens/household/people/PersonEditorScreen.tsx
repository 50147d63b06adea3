import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { IconButton } from '../../../components/IconButton';
import { FormScrollView, Screen, ScreenFooter } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useConfirm } from '../../../contexts/ConfirmContext';
import { useDeletePerson, useSavePerson } from '../../../hooks/household/usePeople';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../../navigation/types';
import type { PersonDto } from '../../../services/generated';
import { NameField } from '../NameField';
import { createDraft, toPersonDetails } from './personDraft';
import { RestrictionFields } from './RestrictionFields';

export function PersonEditorScreen({ navigation, route }: ScreenProps<'PersonEditor'>) {
  const { person } = route.params;
  const confirm = useConfirm();
  const [draft, setDraft] = useState(() => createDraft(person));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const save = useSavePerson(person?.id);
  const deletion = useDeletePerson();
  const details = toPersonDetails(draft);
  const allowLeaving = useDiscardGuard(JSON.stringify(draft) !== JSON.stringify(createDraft(person)));

  function closeEditor() {
    allowLeaving();
    navigation.goBack();
  }

  function submitDraft() {
    setIsSubmitted(true);
    if (details.displayLabel) save.mutate(details, { onSuccess: closeEditor });
  }

  async function confirmDeletion({ id, displayLabel }: PersonDto) {
    const isConfirmed = await confirm({
      title: `Remove ${displayLabel}’s details?`,
      message: 'Punnet will stop warning about their allergies, diets and dislikes.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(id, { onSuccess: closeEditor });
  }

  return (
    <Screen>
      <ScreenHeader
        title={person?.displayLabel ?? 'Add a person'}
        subtitle="Applies to everyone’s lists"
        trailing={person && <IconButton icon={Trash} label="Remove person" onPress={() => confirmDeletion(person)} />}
      />
      <FormScrollView>
        <NameField
          label="Name"
          hint="They don’t need a Punnet account."
          value={draft.displayLabel}
          onChangeText={displayLabel => setDraft({ ...draft, displayLabel })}
          isSubmitted={isSubmitted}
        />
        <RestrictionFields draft={draft} onChange={changes => setDraft({ ...draft, ...changes })} />
      </FormScrollView>
      <ScreenFooter>
        {/* The name field may be scrolled out of view. */}
        {isSubmitted && !details.displayLabel && (
          <Banner tone="danger" icon={CircleAlert} message="Add their name at the top to save." />
        )}
        <ErrorBanner error={save.error ?? deletion.error} />
        <Button label="Save" onPress={submitDraft} isLoading={save.isPending} isDisabled={deletion.isPending} />
      </ScreenFooter>
    </Screen>
  );
}
