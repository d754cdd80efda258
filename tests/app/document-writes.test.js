import { waitFor } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';

import { createDevServices } from '../../dev/create-dev-services';
import { createApi } from '../../src/api/create-api';
import { getUserQuery } from '../../src/api/queries/account';
import { createUser, runAction } from '../support/app';

let services;
afterEach(() => deleteApp(services.firebase.app));

async function createSignedInApi(user) {
  const connection = await runAction('getConnection');
  services = createDevServices({ host: '127.0.0.1', connection, persistence: inMemoryPersistence });
  const api = createApi({ ...services, onReachability() {}, onServerTime() {} });
  await api.signInWithToken(await runAction('createSessionToken', { userId: user.id }));
  return api;
}

test('a listener that starts during a write receives the whole document', async () => {
  const user = await createUser();
  const api = await createSignedInApi(user);
  const onData = jest.fn();

  const write = api.mergeDocument(`users/${user.id}`, { language: 'fr' });
  const stopListening = api.watchQuery(getUserQuery(user.id), onData, jest.fn());
  await write;
  await waitFor(() => expect(onData).toHaveBeenCalled());
  stopListening();

  expect(onData).toHaveBeenNthCalledWith(1, expect.objectContaining({ msisdn: user.msisdn }));
});
