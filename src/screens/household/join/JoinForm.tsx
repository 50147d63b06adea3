import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { FormScrollView, ScreenFooter } from '../../../components/Screen';
import { SectionTitle } from '../../../components/SectionTitle';
import { useAccount } from '../../../hooks/account/useAccount';
import type { AccountDto, InvitePreviewDto, JoinHouseholdDto, PersonDto } from '../../../services/generated';
import { Intro } from '../Intro';
import { NameField } from '../NameField';
import { RestrictionBadges } from '../people/RestrictionBadges';
import { countRestrictions, toggleValue } from '../people/restrictions';

interface JoinFormProps {
  invite: InvitePreviewDto;
  /** The people of the user's current household. */
  people: PersonDto[];
  isJoining: boolean;
  error: unknown;
  onJoin: (details: JoinHouseholdDto) => void;
}

function describeConsequences({ role, isSharingActive }: AccountDto): string {
  if (role === 'member') return 'You’ll leave your current household. What you shared there stays with it.';
  const message = 'Your own lists and recipes stay private until you share them.';
  return isSharingActive ? `${message} Your subscription won’t be used, so cancel it in your store account.` : message;
}

export function JoinForm({ invite, people, isJoining, error, onJoin }: JoinFormProps) {
  const account = useAccount();
  const [displayName, setDisplayName] = useState(account.displayName ?? '');
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const ownPeople = account.role === 'owner' ? people.filter(person => countRestrictions(person) > 0) : [];

  function submitForm() {
    setIsSubmitted(true);
    const personIds = ownPeople.map(person => person.id).filter(id => !excludedIds.includes(id));
    if (displayName.trim()) onJoin({ displayName, personIds });
  }

  return (
    <>
      <FormScrollView>
        <Intro
          illustration="house-with-garden"
          title={`Join ${invite.householdName}?`}
          message={`${invite.ownerName ?? 'The owner'} invited you to share lists and recipes.`}
        />
        <NameField
          label="Your name"
          hint="Shown beside the items you add."
          autoComplete="given-name"
          value={displayName}
          onChangeText={setDisplayName}
          isSubmitted={isSubmitted}
        />
        {ownPeople.length > 0 && (
          <>
            <SectionTitle title="Bring these details along" />
            <RowCard>
              {ownPeople.map(person => (
                <ChoiceRow
                  key={person.id}
                  role="checkbox"
                  title={person.displayLabel}
                  isChecked={!excludedIds.includes(person.id)}
                  onPress={() => setExcludedIds(toggleValue(excludedIds, person.id))}
                >
                  <RestrictionBadges person={person} />
                </ChoiceRow>
              ))}
            </RowCard>
            <AppText variant="caption" color="textSecondary" className="px-2 pt-2">
              Details you leave unticked are deleted.
            </AppText>
          </>
        )}
        <Banner icon={Info} message={describeConsequences(account)} className="mt-4" />
      </FormScrollView>
      <ScreenFooter>
        <ErrorBanner error={error} />
        <Button label="Join household" onPress={submitForm} isLoading={isJoining} />
      </ScreenFooter>
    </>
  );
}
