/** Returns the stand-in models' answer to `draftWorkflow`: one step of each type, on the first URL of `description`. */
export function writeStandInDraft(description: string): string {
  const url = /https?:\/\/\S*[^\s.,]/.exec(description)?.[0];
  const openingSteps = url
    ? [
        { type: 'openUrl', url },
        { type: 'wait', seconds: 2 },
      ]
    : [];
  const steps = [...openingSteps, { type: 'extractText' }, { type: 'summarize' }, { type: 'addBookmark' }];
  // Real models often add a code fence, whatever the prompt says.
  return ['```json', JSON.stringify({ name: 'Stand-in draft', steps }), '```'].join('\n');
}
