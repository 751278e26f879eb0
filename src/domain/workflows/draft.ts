import JSON5 from 'json5';
import { z } from 'zod';
import { getContentLocation, listLiveFolders } from '../library/folderTree';
import type { Library } from '../library/library';
import type { FolderLocation } from '../library/records';
import { normalizeSearchText } from '../library/searchText';
import { createFailure, createSuccess, type Result } from '../result';
import { createStepInput, STEP_TYPES, stepSchema, type StepDefaults } from './step';
import { cleanWorkflowName, MAX_STEP_COUNT, type WorkflowContent } from './workflow';

type DraftFailure = 'unreadable' | 'noSteps' | 'tooManySteps' | 'invalidStep';

const CODE_FENCE_PATTERN = /```([^]*?)```/;

/** The format that the `draftWorkflow` prompt asks for. `stepSchema` validates the remaining fields of each step. */
const answerSchema = z.object({
  name: z.string().catch(''),
  steps: z.array(z.looseObject({ type: z.enum(STEP_TYPES), folder: z.string().catch('') })),
});

/** Returns the JSON object in `answer`, which a model may wrap in a code fence or in prose. */
function extractJson(answer: string): unknown {
  const text = CODE_FENCE_PATTERN.exec(answer)?.[1] ?? answer;
  try {
    return JSON5.parse(text.slice(text.indexOf('{'), text.lastIndexOf('}') + 1));
  } catch {
    return undefined;
  }
}

function findFolderByName(library: Library, name: string): FolderLocation | undefined {
  const normalizedName = normalizeSearchText(name.trim());
  const folder = listLiveFolders(library).find(({ title }) => title && normalizeSearchText(title) === normalizedName);
  return folder && getContentLocation(folder);
}

/** Parses a model's `answer`. The ids, the backend and the folder location come from the app, never from `answer`. */
export function parseDraft(
  answer: string,
  library: Library,
  defaults: StepDefaults,
): Result<WorkflowContent, DraftFailure> {
  const { data } = answerSchema.safeParse(extractJson(answer));
  if (!data) {
    return createFailure('unreadable');
  }
  if (data.steps.length === 0) {
    return createFailure('noSteps');
  }
  if (data.steps.length > MAX_STEP_COUNT) {
    return createFailure('tooManySteps');
  }
  const inputs = data.steps.map((fields, index) => {
    const id = `draft-${index}`;
    const location = findFolderByName(library, fields.folder) ?? defaults.location;
    // Models often fill an optional field with an empty value instead of omitting it.
    const givenFields = Object.fromEntries(
      Object.entries(fields).filter(([, value]) => value !== '' && value !== null),
    );
    return { ...createStepInput(id, fields.type, defaults), ...givenFields, id, backend: defaults.backend, location };
  });
  const { data: steps } = z.array(stepSchema).safeParse(inputs);
  return steps ? createSuccess({ name: cleanWorkflowName(data.name), steps }) : createFailure('invalidStep');
}
