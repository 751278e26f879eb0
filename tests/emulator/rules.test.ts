import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  setLogLevel,
  where,
} from 'firebase/firestore';
import { EMULATOR_HOST, EMULATOR_PROJECT_ID, FIRESTORE_PORT } from '../../dev/firebase/emulatorSettings';
import { createRecordSet } from './recordFixtures';

const PART = createRecordSet();
const CHANGE = { ...PART, sequence: 1, schemaVersion: 1, partCount: 0 };
const PRO_ENTITLEMENT = { tier: 'pro', expiresAt: new Date('2099-01-01'), restoredAt: null };
const CONFIG = { schemaVersion: 1, entries: [], prunedAt: 0 };
const PASSWORD_TOKEN = { firebase: { sign_in_provider: 'password' } };
const ANONYMOUS_TOKEN = { firebase: { sign_in_provider: 'anonymous' } };

/** `data` is a well-formed document for `path`, and `update` a well-formed successor where it has to differ. */
const DOCUMENTS = [
  { path: 'users/{uid}/library/change-1', data: CHANGE, ownerOperations: ['create', 'get', 'list'] },
  { path: 'users/{uid}/library/change-1/parts/0', data: PART, ownerOperations: ['create', 'get', 'list'] },
  {
    path: 'users/{uid}/heads/library',
    data: { sequence: 1 },
    update: { sequence: 2 },
    ownerOperations: ['create', 'get', 'update'],
  },
  { path: 'users/{uid}/entitlement/current', data: PRO_ENTITLEMENT, ownerOperations: ['get'] },
  { path: 'users/{uid}/config/tabs', data: CONFIG, ownerOperations: ['get', 'list'] },
  { path: 'users/{uid}', data: { role: 'admin' }, ownerOperations: [] },
  { path: 'users/{uid}/heads/unknown', data: { sequence: 1 }, update: { sequence: 2 }, ownerOperations: [] },
  { path: 'users/{uid}/entitlement/unknown', data: { tier: 'pro' }, ownerOperations: [] },
  { path: 'users/{uid}/unknown/change-1', data: CHANGE, ownerOperations: [] },
  { path: 'users/{uid}/library/change-1/unknown/0', data: PART, ownerOperations: [] },
  { path: 'receipts/{uid}', data: { store: 'googlePlay', subscriptionId: 'token' }, ownerOperations: [] },
  { path: 'deletedAccounts/{uid}', data: { expiresAt: 0 }, ownerOperations: [] },
  { path: 'users/{uid}/aiUsage/2026-01-01', data: { requestCount: 0 }, ownerOperations: [] },
  { path: 'aiUsage/{uid}', data: { requestCount: 0 }, ownerOperations: [] },
  { path: 'unknown/{uid}', data: CHANGE, ownerOperations: [] },
];

let environment;
let uid;
let owner;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: `${EMULATOR_PROJECT_ID}-rules`,
    firestore: { host: EMULATOR_HOST, port: FIRESTORE_PORT, rules: readFileSync('firestore.rules', 'utf8') },
  });
});

beforeEach(() => {
  uid = randomUUID();
  owner = environment.authenticatedContext(uid, PASSWORD_TOKEN).firestore();
});

afterAll(() => environment.cleanup());

function getReference(firestore, path) {
  return doc(firestore, path.replace('{uid}', uid));
}

function seedDocument(path, data) {
  return environment.withSecurityRulesDisabled(context => setDoc(getReference(context.firestore(), path), data));
}

async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') {
      throw error;
    }
    return false;
  }
}

function canOwnerWrite(path, data) {
  return isAllowed(setDoc(getReference(owner, path), data));
}

async function listAllowedOperations(firestore, { path, data, update = data }) {
  const reference = getReference(firestore, path);
  const canCreate = await isAllowed(setDoc(reference, data));
  await seedDocument(path, data);
  const outcomes = {
    create: canCreate,
    get: await isAllowed(getDoc(reference)),
    list: await isAllowed(getDocs(reference.parent)),
    update: await isAllowed(setDoc(reference, update)),
    delete: await isAllowed(deleteDoc(reference)),
  };
  return Object.keys(outcomes).filter(operation => outcomes[operation]);
}

describe.each(DOCUMENTS)('$path', document => {
  test(`allows the owner ${document.ownerOperations.join(', ') || 'nothing'}`, async () => {
    expect(await listAllowedOperations(owner, document)).toEqual(document.ownerOperations);
  });

  test('allows another user nothing', async () => {
    const otherUser = environment.authenticatedContext(randomUUID(), PASSWORD_TOKEN).firestore();

    expect(await listAllowedOperations(otherUser, document)).toEqual([]);
  });

  test('allows an anonymous user nothing, even under its own uid', async () => {
    const anonymousUser = environment.authenticatedContext(uid, ANONYMOUS_TOKEN).firestore();

    expect(await listAllowedOperations(anonymousUser, document)).toEqual([]);
  });

  test('allows a request without a user nothing', async () => {
    const noUser = environment.unauthenticatedContext().firestore();

    expect(await listAllowedOperations(noUser, document)).toEqual([]);
  });

  test('refuses a write from a deleted account', async () => {
    await seedDocument('deletedAccounts/{uid}', {});

    expect(await canOwnerWrite(document.path, document.data)).toBe(false);
  });
});

test.each(['library', 'parts', 'heads', 'config', 'entitlement'])(
  'refuses a query over every %s collection',
  async name => {
    expect(await isAllowed(getDocs(collectionGroup(owner, name)))).toBe(false);
  },
);

test('refuses a query for the receipts of the own account', async () => {
  await seedDocument('receipts/{uid}', { uid });

  expect(await isAllowed(getDocs(query(collection(owner, 'receipts'), where('uid', '==', uid))))).toBe(false);
});

test('refuses a receipt that names the own account', async () => {
  expect(await canOwnerWrite('receipts/{uid}', { uid, store: 'googlePlay', subscriptionId: 'token' })).toBe(false);
});

test.each([
  ['an unknown field', { ...CHANGE, unknownField: true }],
  ['a missing field', { ...PART, sequence: 1, schemaVersion: 1 }],
  ['sequence 0', { ...CHANGE, sequence: 0 }],
  ['a fractional sequence', { ...CHANGE, sequence: 1.5 }],
  ['a string as schemaVersion', { ...CHANGE, schemaVersion: '1' }],
  ['schemaVersion 0', { ...CHANGE, schemaVersion: 0 }],
  ['a negative partCount', { ...CHANGE, partCount: -1 }],
  ['null as sources', { ...CHANGE, sources: null }],
  ['a number as profiles', { ...CHANGE, profiles: 1 }],
  ['a string as folders', { ...CHANGE, folders: '[]' }],
  ['a map as bookmarks', { ...CHANGE, bookmarks: {} }],
])('refuses a change with %s', async (_description, data) => {
  expect(await canOwnerWrite('users/{uid}/library/change-1', data)).toBe(false);
});

test.each([
  ['an unknown field', { ...PART, unknownField: true }],
  ['a missing field', { bookmarks: [] }],
  ['a map as bookmarks', { ...PART, bookmarks: {} }],
])('refuses a part with %s', async (_description, data) => {
  expect(await canOwnerWrite('users/{uid}/library/change-1/parts/0', data)).toBe(false);
});

test.each(['first', '-1', '01', '1x'])('refuses the part id %s', async partId => {
  expect(await canOwnerWrite(`users/{uid}/library/change-1/parts/${partId}`, PART)).toBe(false);
});

test.each([
  ['a lower sequence', { sequence: 4 }],
  ['the same sequence', { sequence: 5 }],
  ['a fractional sequence', { sequence: 5.5 }],
  ['no sequence', {}],
  ['an unknown field', { sequence: 6, unknownField: true }],
])('refuses a head update with %s', async (_description, data) => {
  await seedDocument('users/{uid}/heads/library', { sequence: 5 });

  expect(await canOwnerWrite('users/{uid}/heads/library', data)).toBe(false);
});

test.each([
  ['sequence 0', { sequence: 0 }],
  ['an unknown field', { sequence: 1, unknownField: true }],
])('refuses a new head with %s', async (_description, data) => {
  expect(await canOwnerWrite('users/{uid}/heads/library', data)).toBe(false);
});

test('refuses a head update from a deleted account', async () => {
  await seedDocument('users/{uid}/heads/library', { sequence: 5 });
  await seedDocument('deletedAccounts/{uid}', {});

  expect(await canOwnerWrite('users/{uid}/heads/library', { sequence: 6 })).toBe(false);
});

describe('configuration', () => {
  const document = { path: 'users/{uid}/config/tabs', data: CONFIG };

  beforeEach(() => seedDocument('users/{uid}/entitlement/current', PRO_ENTITLEMENT));

  test('allows a Pro owner everything but delete', async () => {
    expect(await listAllowedOperations(owner, document)).toEqual(['create', 'get', 'list', 'update']);
  });

  test.each([
    ['a free', { ...PRO_ENTITLEMENT, tier: 'free' }],
    ['an expired', { ...PRO_ENTITLEMENT, expiresAt: new Date('2020-01-01') }],
    ['an undated', { tier: 'pro' }],
  ])('is read-only with %s entitlement', async (_description, entitlement) => {
    await seedDocument('users/{uid}/entitlement/current', entitlement);

    expect(await listAllowedOperations(owner, document)).toEqual(['get', 'list']);
  });

  test.each(['settings', 'routing', 'emulations', `extension-${'0a'.repeat(16)}`])('allows the name %s', async name => {
    expect(await canOwnerWrite(`users/{uid}/config/${name}`, CONFIG)).toBe(true);
  });

  test('of a Pro account allows another user nothing', async () => {
    const otherUser = environment.authenticatedContext(randomUUID(), PASSWORD_TOKEN).firestore();

    expect(await listAllowedOperations(otherUser, document)).toEqual([]);
  });

  test('allows an anonymous user nothing, even with a Pro entitlement', async () => {
    const anonymousUser = environment.authenticatedContext(uid, ANONYMOUS_TOKEN).firestore();

    expect(await listAllowedOperations(anonymousUser, document)).toEqual([]);
  });

  test('refuses a write from a deleted Pro account', async () => {
    await seedDocument('deletedAccounts/{uid}', {});

    expect(await canOwnerWrite(document.path, CONFIG)).toBe(false);
  });

  test.each([
    ['an unknown name', 'tabs-2', CONFIG],
    ['an unknown field', 'tabs', { ...CONFIG, unknownField: true }],
    ['a malformed extension id', 'extension-0a', CONFIG],
    ['a missing field', 'tabs', { schemaVersion: 1, entries: [] }],
    ['schemaVersion 0', 'tabs', { ...CONFIG, schemaVersion: 0 }],
    ['a string as prunedAt', 'tabs', { ...CONFIG, prunedAt: '0' }],
    ['a map as entries', 'tabs', { ...CONFIG, entries: {} }],
  ])('refuses a document with %s', async (_description, name, data) => {
    expect(await canOwnerWrite(`users/{uid}/config/${name}`, data)).toBe(false);
  });
});
