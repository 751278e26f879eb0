/** The emulators' documented token for administrator requests. */
const ADMIN_HEADERS = { Authorization: 'Bearer owner', 'Content-Type': 'application/json' };

/** Sends a POST with `body`, or a GET without one, to an emulator, and returns the parsed answer. */
export async function sendAdminRequest(url: string, body?: object) {
  const response = await fetch(url, {
    method: body ? 'POST' : 'GET',
    headers: ADMIN_HEADERS,
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${url} answered with status ${response.status}: ${await response.text()}`);
  }
  return response.json();
}
