/** The emulators' documented token for administrator requests. */
const ADMIN_HEADERS = { Authorization: 'Bearer owner', 'Content-Type': 'application/json' };

/** Sends a request to an emulator, and returns the parsed answer. */
export async function sendAdminRequest(url: string, body?: object, method = body ? 'POST' : 'GET') {
  const response = await fetch(url, {
    method,
    headers: ADMIN_HEADERS,
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${url} answered with status ${response.status}: ${await response.text()}`);
  }
  return response.json();
}
