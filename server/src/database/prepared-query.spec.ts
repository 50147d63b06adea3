import { DataSource } from 'typeorm';
import { useTestServer } from '../../test/test-server';
import { toErrorResponse } from '../errors/error-response';
import { runPreparedQuery } from './prepared-query';

const SQL = 'SELECT $1::integer AS value';

const server = useTestServer();

function getManager() {
  return server.app.get(DataSource).manager;
}

describe('runPreparedQuery', () => {
  it("prepares a statement once on the transaction's connection", async () => {
    const statements = await getManager().transaction(async manager => {
      await runPreparedQuery(manager, SQL, [1]);
      await runPreparedQuery(manager, SQL, [2]);
      return manager.query('SELECT statement FROM pg_prepared_statements WHERE statement = $1', [SQL]);
    });

    expect(statements).toEqual([{ statement: SQL }]);
  });

  it('reports a parameter that PostgreSQL refuses as a bad request', async () => {
    const error = await runPreparedQuery(getManager(), SQL, ['one']).catch(toErrorResponse);

    expect(error).toMatchObject({ statusCode: 400, code: 'invalidRequest' });
  });

  it('releases its connection after a failure', async () => {
    await Promise.allSettled(Array.from({ length: 20 }, () => runPreparedQuery(getManager(), SQL, ['one'])));

    expect(await runPreparedQuery(getManager(), SQL, [1])).toEqual([{ value: 1 }]);
  });
});
