import { setLogLevel } from 'firebase/firestore';
import { createFirebaseClient } from './firebaseClient';

jest.mock('firebase/app', () => ({ initializeApp: jest.fn() }));
jest.mock('firebase/auth', () => ({ initializeAuth: jest.fn() }));
jest.mock('firebase/firestore', () => ({ initializeFirestore: jest.fn(), setLogLevel: jest.fn() }));

test('turns off the Firestore warnings that hold request content', () => {
  createFirebaseClient({ projectId: 'demo-a' }, { type: 'NONE' });

  expect(setLogLevel).toHaveBeenCalledWith('error');
});
