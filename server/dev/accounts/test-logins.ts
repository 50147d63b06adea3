export const OWNER_EMAIL = 'maya@punnet.test';
export const MEMBER_EMAIL = 'jordan@punnet.test';

export interface TestLogin {
  id: string;
  label: string;
  /** Null creates a different account at each sign-in. */
  email: string | null;
}

export const TEST_LOGINS: TestLogin[] = [
  { id: 'owner', label: 'Maya, household owner', email: OWNER_EMAIL },
  { id: 'member', label: 'Jordan, household member', email: MEMBER_EMAIL },
  { id: 'new', label: 'New account', email: null },
];
