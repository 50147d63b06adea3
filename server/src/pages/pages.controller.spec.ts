import { createInviteToken } from '../../test/household-builders';
import { useTestServer } from '../../test/test-server';

const server = useTestServer(() => ({
  environment: { APPLE_TEAM_ID: 'TEAM123456', ANDROID_CERTIFICATE_FINGERPRINTS: 'ab:cd, 12:34' },
}));

async function getInvitePage(ownerOptions) {
  const token = await createInviteToken(await server.createUser({ subscriptionStatus: 'active', ...ownerOptions }));
  const { text } = await server.api.get(`/invite/${token}`).expect(200);
  return { token, html: text };
}

describe('the invite page', () => {
  it('links to the invite in the app', async () => {
    const { token, html } = await getInvitePage({});

    expect(html).toContain(`href="punnet://invite/${token}"`);
  });

  it('shows markup in names as text', async () => {
    const { html } = await getInvitePage({ householdName: '</title><b>Us</b> & "co"', displayName: '<i>Maya</i>' });

    expect(html).toContain('<h1>Join &lt;/title&gt;&lt;b&gt;Us&lt;/b&gt; &amp; &quot;co&quot;</h1>');
    expect(html).not.toMatch(/<[bi]>/);
  });

  it('explains an unknown invite', async () => {
    const { text } = await server.api.get('/invite/unknown').expect(410);

    expect(text).toContain('<h1>Invite no longer valid</h1>');
  });
});

it.each([
  ['/privacy', 'Nothing you keep in Punnet is used for AI training.'],
  ['/terms', 'Prices are a guide'],
  ['/delete-account', 'Open Settings and tap Delete account.'],
])('serves %s without a session', async (path, expectedText) => {
  const { text } = await server.api.get(path).expect('content-type', /html/);

  expect(text).toContain(expectedText);
});

it('associates invite links with the iOS app', async () => {
  const { body } = await server.api.get('/.well-known/apple-app-site-association');

  expect(body.applinks.details).toEqual([{ appIDs: ['TEAM123456.app.punnet'], components: [{ '/': '/invite/*' }] }]);
});

it('associates the domain with the Android app', async () => {
  const { body } = await server.api.get('/.well-known/assetlinks.json');

  expect(body[0].target).toMatchObject({ package_name: 'app.punnet', sha256_cert_fingerprints: ['AB:CD', '12:34'] });
});
