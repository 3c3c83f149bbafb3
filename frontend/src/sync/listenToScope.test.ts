import '@gablebid/dev/testing/jest/retryListenerTests';

import { buildChildOf, buildEstimate } from '@gablebid/dev/testing/builders/coreBuilders';
import { createMemoryStorage } from '@gablebid/dev/testing/device/memoryStorage';
import { startDevice, stopDevices } from '@gablebid/dev/testing/device/testDevice';
import { createCompanyWithProject, saveOnServer } from '@gablebid/dev/testing/server';
import { waitUntil } from '@gablebid/dev/testing/waitUntil';
import { collection, getDocsFromServer, query, where } from 'firebase/firestore';

import { createStore } from '@/store/createStore';
import { selectDocuments } from '@/store/documentSelectors';
import { selectIsScopeLive } from '@/store/syncSelectors';

import { listenToScope } from './listenToScope';

const stopFunctions = [];

afterEach(async () => {
  stopFunctions.splice(0).forEach((stop) => stop());
  await stopDevices();
});

/** Returns once the SDK has received a project's estimate, with no listener on its lines. */
async function receiveEstimate() {
  const { member, project } = await createCompanyWithProject();
  const estimate = buildEstimate(buildChildOf(project));
  await saveOnServer('estimates', [estimate]);
  const { firebase } = await startDevice(member);
  const { store } = await createStore(createMemoryStorage(), member.userId);
  const listenTo = (scope) =>
    stopFunctions.push(listenToScope({ store, firebase }, member.orgId, scope));
  listenTo({ collection: 'estimates', scopeId: project.id });
  await getDocsFromServer(
    query(
      collection(firebase.firestore, 'estimates'),
      where('orgId', '==', member.orgId),
      where('projectId', '==', project.id),
    ),
  );
  return { estimate, store, listenTo };
}

test('does not cache an estimate before its lines', async () => {
  const { estimate, store } = await receiveEstimate();

  expect(selectDocuments(store.getState(), 'estimates', estimate.projectId)).toEqual([]);
});

test('caches a received estimate when its lines arrive', async () => {
  const { estimate, store, listenTo } = await receiveEstimate();
  const linesScope = { collection: 'lineItems', scopeId: estimate.projectId };

  listenTo(linesScope);

  await waitUntil(() => selectIsScopeLive(store.getState(), linesScope));
  expect(selectDocuments(store.getState(), 'estimates', estimate.projectId)).toEqual([estimate]);
});
