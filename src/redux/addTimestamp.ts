/** A `prepare` callback that reads the clock, which a reducer must not do. */
export function addTimestamp<Payload>(payload: Payload) {
  return { payload, meta: { now: Date.now() } };
}
