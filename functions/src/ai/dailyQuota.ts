import { Timestamp, type Firestore } from 'firebase-admin/firestore';

/** A TTL policy on `expiresAt` deletes a counter once its day is over. */
const COUNTER_TTL_MS = 2 * 24 * 60 * 60 * 1000;

interface DailyLimits {
  readonly userLimit: number;
  readonly projectLimit: number;
}

/** Counts one request of `uid` on the UTC day of `now`. At either limit, counts nothing and resolves to `false`. */
export function consumeDailyQuota(
  firestore: Firestore,
  uid: string,
  { userLimit, projectLimit }: DailyLimits,
  now = new Date(),
): Promise<boolean> {
  const [day] = now.toISOString().split('T');
  const userCounter = firestore.collection('users').doc(uid).collection('aiUsage').doc(day);
  const projectCounter = firestore.collection('aiUsage').doc(day);
  const expiresAt = Timestamp.fromMillis(now.getTime() + COUNTER_TTL_MS);

  return firestore.runTransaction(async transaction => {
    const snapshots = await transaction.getAll(userCounter, projectCounter);
    const [userCount, projectCount] = snapshots.map((snapshot): number => snapshot.get('requestCount') ?? 0);
    if (userCount >= userLimit || projectCount >= projectLimit) {
      return false;
    }
    transaction.set(userCounter, { requestCount: userCount + 1, expiresAt });
    transaction.set(projectCounter, { requestCount: projectCount + 1, expiresAt });
    return true;
  });
}
