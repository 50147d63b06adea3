import { describeDatabaseError } from './describe-database-error';

it.each([
  ['a refused connection', { code: 'ECONNREFUSED', message: '' }, 'service postgresql start'],
  ['a wrong password', { code: '28P01', message: 'password authentication failed' }, 'ALTER ROLE postgres PASSWORD'],
  ['a missing password', { message: 'SASL: client password must be a string' }, 'ALTER ROLE postgres PASSWORD'],
  [
    'a missing privilege',
    { code: '42501', message: 'permission denied to create database' },
    'ALTER ROLE "sam" CREATEDB',
  ],
])('names the fix for %s', (_title, error, expectedFix) => {
  expect(describeDatabaseError(error, 'postgres://sam:secret@db.test:5432')).toContain(expectedFix);
});
