import {
  attemptCreate,
  attemptDelete,
  attemptRead,
  attemptUpdate,
  getClient,
  getDecision,
  MEMBERS,
} from './environment';

const OUTSIDERS = [
  'signedOut',
  'otherOrganization',
  'removedMember',
  'revokedToken',
  'changedAddress',
];

/**
 * The tests that every collection needs. `buildDocument(fields)` returns a valid document of `owner`,
 * `changes` is a valid edit, and `creators`, `editors` and `deleters` list the callers who are allowed.
 */
export function testOwnership(collection, { buildDocument, changes, creators, editors, deleters }) {
  function buildOwnDocument(caller) {
    const document = buildDocument();
    return 'createdBy' in document
      ? { ...document, createdBy: MEMBERS[caller]?.userId ?? 'nobody' }
      : document;
  }

  describe.each(['owner', 'teammate', 'admin', ...OUTSIDERS])(`${collection} as %s`, (caller) => {
    const getExpected = (allowedCallers) =>
      allowedCallers.includes(caller) ? 'allowed' : 'denied';
    const expectedRead = getExpected(ALL_MEMBERS);

    test(`read is ${expectedRead}`, async () => {
      expect(await attemptRead(caller, collection, buildDocument())).toBe(expectedRead);
    });

    test(`query by orgId is ${expectedRead}`, async () => {
      expect(
        await getDecision(
          getClient(caller).collection(collection).where('orgId', '==', 'org-1').limit(1).get(),
        ),
      ).toBe(expectedRead);
    });

    test(`create is ${getExpected(creators)}`, async () => {
      expect(await attemptCreate(caller, collection, buildOwnDocument(caller))).toBe(
        getExpected(creators),
      );
    });

    test(`update is ${getExpected(editors)}`, async () => {
      expect(await attemptUpdate(caller, collection, buildDocument(), changes)).toBe(
        getExpected(editors),
      );
    });

    test(`delete is ${getExpected(deleters)}`, async () => {
      expect(await attemptDelete(caller, collection, buildDocument())).toBe(getExpected(deleters));
    });
  });

  test.each(['orgId', 'projectId', 'createdBy', 'unknownField'])(
    `${collection} denies a change of %s`,
    async (field) => {
      expect(await attemptUpdate('owner', collection, buildDocument(), { [field]: 'org-2' })).toBe(
        'denied',
      );
    },
  );
}

export const ALL_MEMBERS = ['owner', 'teammate', 'admin'];

/** For a collection whose documents members create under a project. */
export function testProjectParent(collection, buildDocument) {
  test.each([
    { projectId: 'foreign-project' },
    { projectId: 'absent-project' },
    { createdBy: 'teammate' },
    { unknownField: 1 },
  ])(`${collection} denies a create with %j`, async (fields) => {
    expect(await attemptCreate('owner', collection, { ...buildDocument(), ...fields })).toBe(
      'denied',
    );
  });
}

/** For a collection that no client may read or write. */
export function testServerOnly(collection) {
  const document = { id: 'document-1', orgId: 'org-1' };

  test(`${collection} denies a read by an admin`, async () => {
    expect(await attemptRead('admin', collection, document)).toBe('denied');
  });

  test(`${collection} denies a write by an admin`, async () => {
    expect(await attemptCreate('admin', collection, { ...document, id: 'document-2' })).toBe(
      'denied',
    );
  });
}
