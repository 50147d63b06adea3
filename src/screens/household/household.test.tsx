import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { InMemoryServer } from '../../../dev/inMemoryServer/InMemoryServer';
import { RouteError } from '../../../dev/inMemoryServer/routeHandlers';
import { pressControl } from '../../../test/pressControl';
import { renderApp } from '../../../test/renderApp';

const SUBSCRIBER = { subscriptionStatus: 'active', isSharingActive: true };
const ROBIN = { displayLabel: 'Robin', allergies: ['peanuts'], diets: [], dislikes: [] };

async function openHousehold(account = SUBSCRIBER, server = new InMemoryServer()) {
  const app = await renderApp({ server, account });
  await pressControl('Household');
  await screen.findByText('Usual servings');
  return app;
}

async function openInvite(server = new InMemoryServer()) {
  const app = await renderApp({ server });
  await act(async () => app.platform.links.sendUrl('punnet://invite/abc'));
  return app;
}

const getPeople = server => [...server.household.personById.values()];

describe('the Household tab', () => {
  it('shares a new invite through the share sheet', async () => {
    const { platform } = await openHousehold();

    await pressControl('Create invite link');
    await pressControl('Share invite');

    expect(platform.shareSheet.shareText).toHaveBeenCalledWith(
      'Join Our household on Punnet: https://punnet.test/invite/fixed-token',
    );
  });

  it('revokes an invite after a confirmation', async () => {
    await openHousehold();
    await pressControl('Create invite link');

    await pressControl('Revoke');
    await pressControl('Revoke link');

    expect(await screen.findByText('Create invite link')).toBeOnTheScreen();
  });

  it('gives a member no control over invites, members or people', async () => {
    const server = new InMemoryServer();
    server.household.otherMembers = [{ id: 'kim', displayName: 'Kim', role: 'owner' }];

    await openHousehold({ ...SUBSCRIBER, role: 'member' }, server);

    await screen.findByText('Kim looks after everyone’s allergies, diets and dislikes.');
    expect(screen.queryByLabelText(/^(Create invite|Remove Kim|Add a person|Rename)/)).toBeNull();
  });

  it('opens an invite from a pasted message', async () => {
    const { platform } = await openHousehold();
    platform.clipboard.readText.mockResolvedValue('Join Flat 2 on Punnet: https://punnet.test/invite/abc');

    await pressControl(/^Join another household/);
    await pressControl('Paste');
    await screen.findByDisplayValue(/invite\/abc/);
    await pressControl('Continue');

    expect(await screen.findByText('Join Flat 2?')).toBeOnTheScreen();
  });
});

describe('the person editor', () => {
  async function startPerson() {
    const app = await openHousehold();
    await pressControl(/^Add a person/);
    fireEvent.changeText(screen.getByLabelText('Name'), 'Robin');
    return app;
  }

  it('saves an allergy that is still in its field', async () => {
    const { server } = await startPerson();
    await pressControl('Peanuts');
    fireEvent.changeText(screen.getByLabelText('Other allergies'), 'Kiwifruit');

    await pressControl('Save');

    await screen.findByLabelText('Robin: allergic to peanuts, allergic to kiwifruit');
    expect(getPeople(server)).toMatchObject([{ allergies: ['peanuts', 'kiwifruit'] }]);
  });

  it('keeps the details when saving fails', async () => {
    const { server } = await startPerson();
    server.isReachable = false;

    await pressControl('Save');

    await screen.findByText(/couldn’t reach Punnet/);
    expect(screen.getByDisplayValue('Robin')).toBeOnTheScreen();
  });

  it('asks before discarding changes', async () => {
    await startPerson();

    await pressControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('an invite', () => {
  it('leaves an unticked person behind', async () => {
    const server = new InMemoryServer();
    server.household.savePerson(ROBIN, 'robin');
    server.household.savePerson({ ...ROBIN, displayLabel: 'Alex' }, 'alex');
    await openInvite(server);

    await pressControl('Alex');
    await pressControl('Join household');

    await waitFor(() =>
      expect(server.getRequests('joinHousehold')).toMatchObject([{ body: { personIds: ['robin'] } }]),
    );
  });

  it('says that the household is full when it filled during the confirmation', async () => {
    const { server } = await openInvite();
    server.handlers.joinHousehold = () => {
      throw new RouteError(409, 'Household is full', 'householdFull');
    };

    await pressControl('Join household');

    expect(await screen.findByText('Go to my lists')).toBeOnTheScreen();
  });

  it('takes an existing member to the lists', async () => {
    const server = new InMemoryServer();
    server.handlers.previewInvite = () => ({ householdName: 'Flat 2', isAlreadyMember: true });

    await openInvite(server);

    await screen.findByText('You’re already in Flat 2');
    expect(screen.getByText('Your lists')).toBeOnTheScreen();
  });
});
