import { load } from 'cheerio';
import { createInviteToken } from '../../test/household-builders';
import { useTestServer } from '../../test/test-server';

const server = useTestServer(() => ({
  environment: { APPLE_TEAM_ID: 'TEAM123456', ANDROID_CERTIFICATE_FINGERPRINTS: 'ab:cd, 12:34' },
}));

async function getInvitePage(ownerOptions) {
  const token = await createInviteToken(await server.createUser({ subscriptionStatus: 'active', ...ownerOptions }));
  const { text } = await server.api.get(`/invite/${token}`).expect(200);
  return { token, page: load(text) };
}

describe('the invite page', () => {
  it('links to the invite in the app', async () => {
    const { token, page } = await getInvitePage({});

    expect(page('a:contains("Open in Punnet")').attr('href')).toBe(`punnet://invite/${token}`);
  });

  it('shows markup in names as text', async () => {
    const { page } = await getInvitePage({ householdName: '</title><b>Us</b> & "co"', displayName: '<i>Maya</i>' });

    expect(page('h1').text()).toBe('Join </title><b>Us</b> & "co"');
    expect(page('b, i')).toHaveLength(0);
  });

  it('explains an unknown invite', async () => {
    const { text } = await server.api.get('/invite/unknown').expect(410);

    expect(load(text)('h1').text()).toBe('Invite no longer valid');
  });
});

it.each([
  ['/privacy', 'Nothing you keep in Punnet is used for AI training.'],
  ['/terms', 'Prices are a guide'],
  ['/delete-account', 'Open Settings and tap Delete account.'],
])('serves %s without a session', async (path, expectedText) => {
  const { text } = await server.api.get(path).expect('content-type', /html/);

  expect(load(text).text()).toContain(expectedText);
});

it('associates invite links with the iOS app', async () => {
  const { body } = await server.api.get('/.well-known/apple-app-site-association');

  expect(body.applinks.details).toEqual([{ appIDs: ['TEAM123456.app.punnet'], components: [{ '/': '/invite/*' }] }]);
});

it('associates the domain with the Android app', async () => {
  const { body } = await server.api.get('/.well-known/assetlinks.json');

  expect(body[0].target).toMatchObject({ package_name: 'app.punnet', sha256_cert_fingerprints: ['AB:CD', '12:34'] });
});
