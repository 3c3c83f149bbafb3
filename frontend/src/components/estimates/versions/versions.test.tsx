import { createEmulatorClient } from '@gablebid/dev/emulatorClient';
import { DEMO_PASSWORD } from '@gablebid/dev/seed/demoLogins';
import { LOOPBACK_HOST, PORTS } from '@gablebid/dev/stackConfig';
import {
  expectOnServer,
  expectTotal,
  openLine,
  renderEstimate,
  saveSheet,
} from '@gablebid/dev/testing/jest/estimateScreen';
import { pressControl } from '@gablebid/dev/testing/jest/renderApp';
import { createMemberAccount } from '@gablebid/dev/testing/server';
import { act, screen } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import {
  connectFirestoreEmulator,
  deleteDoc,
  doc,
  getFirestore,
  updateDoc,
} from 'firebase/firestore/lite';

import { callFunction } from '@/api/callFunction';

/** Changes the first line's quantity to 20 offline, lets a teammate act, then reconnects. */
async function editOfflineDuring(runAsTeammate) {
  const context = await renderEstimate([{}, { description: 'Drip edge' }]);
  const { email } = await createMemberAccount({ orgId: context.project.orgId, role: 'member' });
  const { auth, functions } = createEmulatorClient({
    persistence: inMemoryPersistence,
    appName: email,
  });
  await signInWithEmailAndPassword(auth, email, DEMO_PASSWORD);
  // The lite client opens no stream; closing one can stall the emulator's other clients.
  const firestore = getFirestore(auth.app);
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, PORTS.firestore);

  act(() => context.networkMonitor.setOnline(false));
  await openLine('Shingles');
  await saveSheet({ Quantity: '20' });
  await runAsTeammate({ firestore, functions }, context);
  await deleteApp(auth.app);
  act(() => context.networkMonitor.setOnline(true));
  return context;
}

test('two members who edit different lines both keep their edits', async () => {
  const { project } = await editOfflineDuring(({ firestore }, { lineItems }) =>
    updateDoc(doc(firestore, 'lineItems', lineItems[1].id), { qty: 5 }),
  );

  await expectTotal('$1,200.00');
  await expectOnServer('projects', project, { summary: { totalCents: 120000 } });
});

test('an offline edit that arrives after a teammate finalized is kept as a new draft', async () => {
  const { estimate, lineItems } = await editOfflineDuring(({ functions }, context) =>
    callFunction(functions, 'finalizeEstimate', {
      estimateId: context.estimate.id,
      expectedTotalCents: 96000,
    }),
  );

  await pressControl('Keep as a new draft');

  expect(await screen.findByText('Version 2 · Draft')).toBeOnTheScreen();
  await expectTotal('$1,440.00');
  await expectOnServer('estimates', estimate, { status: 'final', totalCents: 96000 });
  await expectOnServer('lineItems', lineItems[0], { qty: 10 });
});

test('does not finalize while a change to the estimate has failed', async () => {
  const { estimate } = await editOfflineDuring(({ firestore }, { lineItems }) =>
    deleteDoc(doc(firestore, 'lineItems', lineItems[0].id)),
  );
  await screen.findByText('1 change failed to save');

  await pressControl('Finalize');
  await pressControl('Finalize estimate');

  expect(await screen.findByText(/Some changes were not saved/)).toBeOnTheScreen();
  await expectOnServer('estimates', estimate, { status: 'draft' });
});

test('a line of a final version has no fields', async () => {
  await renderEstimate([{}], { estimate: { status: 'final' } });

  await openLine('Shingles');

  expect(await screen.findByText('This version is final')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Quantity')).not.toBeOnTheScreen();
});

test('compares a revision with the final version that it started from', async () => {
  await renderEstimate([{}], { estimate: { status: 'final' } });
  await pressControl('Revise');
  await openLine('Shingles');
  await saveSheet({ Quantity: '12' });

  await pressControl('Version 2 · Draft');
  await pressControl('Compare');

  expect(await screen.findByText('Quantity: 10 → 12')).toBeOnTheScreen();
  expect(screen.getByLabelText('Difference +$96.00')).toBeOnTheScreen();
});
