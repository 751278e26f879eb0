import { buildMessages } from '../../../functions/src/ai/prompts';
import { splitIntoChunks } from '../../domain/ai/chunks';
import { createFailure } from '../../domain/result';
import type { LanguageModel, SystemModel } from './LanguageModel';

// The rest of the 4,096-token context holds the instructions and absorbs the error of the token estimate.
const MAX_INPUT_TOKENS = 2_200;
const MAX_ANSWER_TOKENS = 700;

/** Returns a model that takes notes on each chunk of a long text, then answers from the notes. */
export function createDeviceModel(systemModel: SystemModel): LanguageModel {
  return {
    async generateText({ task, text, language }, signal, onProgress) {
      const generateAnswer = (input: string) =>
        systemModel.completeChat(buildMessages(task, input, language), MAX_ANSWER_TOKENS, signal);

      const chunks = splitIntoChunks(text, MAX_INPUT_TOKENS);
      if (chunks.length <= 1) {
        return generateAnswer(text);
      }
      if (task === 'draftWorkflow') {
        // Notes on a description would lose steps.
        return createFailure('tooLong');
      }

      // The notes share the input budget of the last pass.
      const maxNoteTokens = Math.min(MAX_ANSWER_TOKENS, Math.floor(MAX_INPUT_TOKENS / chunks.length));
      const notes: string[] = [];
      for (const chunk of chunks) {
        onProgress?.(notes.length / (chunks.length + 1));
        const note = await systemModel.completeChat(buildMessages('takeNotes', chunk, language), maxNoteTokens, signal);
        if (!note.ok) {
          return note;
        }
        notes.push(note.value);
      }
      onProgress?.(notes.length / (chunks.length + 1));
      return generateAnswer(notes.join('\n\n'));
    },
  };
}
