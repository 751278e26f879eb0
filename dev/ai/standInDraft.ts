/** Returns the stand-in models' answer to `draftWorkflow`. */
export function writeStandInDraft(description: string): string {
  const urls = description.match(/https?:\/\/\S+/g) ?? [];
  return JSON.stringify({ name: 'Stand-in draft', steps: urls.map(url => ({ type: 'openUrl', url })) });
}
