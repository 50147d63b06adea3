import axios from 'axios';
import { useEffect, useState } from 'react';
import { AppText } from '../../src/components/AppText';
import { Banner } from '../../src/components/Banner';
import { RowCard } from '../../src/components/Card';
import { Row } from '../../src/components/Row';
import { SectionTitle } from '../../src/components/SectionTitle';
import type { Credentials } from '../../src/services/sessionStore';

interface DevSignInData {
  codes: { email: string; code: string }[];
  logins: { id: string; label: string; email: string | null }[];
}

interface SignInSectionProps {
  serverUrl: string;
  onSignedIn: (credentials: Credentials) => void;
}

async function fetchSignInData(serverUrl: string): Promise<DevSignInData> {
  const [codes, logins] = await Promise.all([
    axios.get(`${serverUrl}/dev/codes`),
    axios.get(`${serverUrl}/dev/logins`),
  ]);
  return { codes: codes.data, logins: logins.data };
}

export function SignInSection({ serverUrl, onSignedIn }: SignInSectionProps) {
  const [{ codes, logins }, setSignInData] = useState<DevSignInData>({ codes: [], logins: [] });
  const [hasFailed, setHasFailed] = useState(false);
  const [latestCode] = codes;

  useEffect(() => {
    fetchSignInData(serverUrl).then(setSignInData, () => setHasFailed(true));
  }, [serverUrl]);

  function signIn(loginId: string) {
    axios.post<Credentials>(`${serverUrl}/dev/logins/${loginId}`).then(
      ({ data }) => onSignedIn(data),
      () => setHasFailed(true),
    );
  }

  if (hasFailed)
    return <Banner tone="danger" message={`The dev server at ${serverUrl} did not answer.`} className="mt-4" />;
  return (
    <>
      <SectionTitle title="Latest emailed code" />
      <RowCard>
        <Row
          title={latestCode?.email ?? 'No code sent yet'}
          trailing={
            <AppText variant="title" selectable>
              {latestCode?.code}
            </AppText>
          }
        />
      </RowCard>
      <SectionTitle title="Test logins" />
      <RowCard>
        {logins.map(({ id, label, email }) => (
          <Row key={id} title={label} subtitle={email ?? undefined} onPress={() => signIn(id)} />
        ))}
      </RowCard>
    </>
  );
}
