import { INSTRUCTIONS, type ChatMessage, type PromptName } from '../../functions/src/ai/prompts';
import { truncateText } from '../../src/domain/unicode';
import { writeStandInDraft } from './standInDraft';

const QUOTED_SENTENCE_COUNT = 3;
const MAX_SENTENCE_LENGTH = 160;

/** Answers as every stand-in model does: it names itself in the requested language and quotes the first sentences. */
export function writeStandInAnswer([instructions, input]: readonly ChatMessage[]): string {
  const isPrompt = (name: PromptName) => instructions.content.startsWith(INSTRUCTIONS[name]);
  if (isPrompt('draftWorkflow')) {
    return writeStandInDraft(input.content);
  }
  const sentences = (input.content.match(/[^\n.!?؟。]{1,400}[.!?؟。]/g) ?? [input.content])
    .slice(0, QUOTED_SENTENCE_COUNT)
    .map(sentence => truncateText(sentence.trim(), MAX_SENTENCE_LENGTH));
  if (isPrompt('takeNotes')) {
    return sentences[0];
  }
  const label = instructions.content.includes('Write in Arabic') ? 'نموذج بديل:' : 'Stand-in model:';
  return [label, ...sentences].join(isPrompt('extractFacts') ? '\n• ' : ' ');
}
