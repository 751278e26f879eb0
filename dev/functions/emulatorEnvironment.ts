import { MODEL_ENDPOINT_URL } from '../ai/modelEndpoint';

export const EMULATOR_VARIABLES = {
  AI_BASE_URL: MODEL_ENDPOINT_URL,
  AI_MODEL: 'stand-in',
};

/** The emulator asks Google's Secret Manager for any secret that is missing or empty here. */
export const EMULATOR_SECRETS = {
  AI_API_KEY: 'stand-in',
};
