import { createPrivateKey } from 'node:crypto';

import { z } from 'zod';

const requiredText = z.string({ error: 'is not set' });
const optionalUrl = z.httpUrl().optional();

const matcherSchema = z.object({
  AI_BASE_URL: requiredText.pipe(z.url()),
  AI_API_KEY: requiredText,
  AI_EMBEDDING_MODEL: requiredText,
  AI_RERANK_MODEL: requiredText,
  AI_SIMILARITY_FLOOR: z.coerce.number().min(0).max(1).default(0.35),
  AI_RERANK_BATCH_SIZE: z.coerce.number().int().min(1).default(3),
  AI_REASONING_EFFORT: z.string().optional(),
  AI_OMIT_STORE_PARAMETER: z.stringbool().default(false),
});

const serverSchema = matcherSchema.extend({
  DEPLOY_REGION: requiredText,
  SIGN_IN_CODE_KEY: requiredText.min(32, 'needs at least 32 characters'),
  SMTP_HOST: requiredText,
  SMTP_PORT: z.coerce.number().int().default(587),
  SMTP_USER: requiredText,
  SMTP_PASSWORD: requiredText,
  MAIL_FROM: requiredText,
  APNS_KEY: requiredText.refine(isPrivateKey, 'expected the contents of a .p8 file'),
  APNS_KEY_ID: requiredText,
  APNS_TEAM_ID: requiredText,
  APNS_USE_SANDBOX: z.stringbool().default(false),
  IOS_BUNDLE_ID: requiredText,
  APP_STORE_URL: optionalUrl,
  PLAY_STORE_URL: optionalUrl,
});

export const VARIABLE_NAMES = Object.keys(serverSchema.shape);
export const SECRET_NAMES = ['AI_API_KEY', 'APNS_KEY', 'SIGN_IN_CODE_KEY', 'SMTP_PASSWORD'];
export const REQUIRED_PARAM_NAMES = VARIABLE_NAMES.filter(
  (name) => !SECRET_NAMES.includes(name) && !serverSchema.shape[name].safeParse(undefined).success,
);

export function readMatcherConfig(environment) {
  const variables = parseEnvironment(matcherSchema, environment);
  return {
    baseUrl: variables.AI_BASE_URL,
    apiKey: variables.AI_API_KEY,
    embeddingModel: variables.AI_EMBEDDING_MODEL,
    rerankModel: variables.AI_RERANK_MODEL,
    similarityFloor: variables.AI_SIMILARITY_FLOOR,
    batchSize: variables.AI_RERANK_BATCH_SIZE,
    reasoningEffort: variables.AI_REASONING_EFFORT,
    omitsStoreParameter: variables.AI_OMIT_STORE_PARAMETER,
  };
}

export function readServerConfig(environment) {
  const variables = parseEnvironment(serverSchema, environment);
  return {
    region: variables.DEPLOY_REGION,
    signInCodeKey: variables.SIGN_IN_CODE_KEY,
    matcher: readMatcherConfig(environment),
    smtp: {
      host: variables.SMTP_HOST,
      port: variables.SMTP_PORT,
      user: variables.SMTP_USER,
      password: variables.SMTP_PASSWORD,
      from: variables.MAIL_FROM,
    },
    apns: {
      bundleId: variables.IOS_BUNDLE_ID,
      providerOptions: {
        token: {
          key: Buffer.from(variables.APNS_KEY),
          keyId: variables.APNS_KEY_ID,
          teamId: variables.APNS_TEAM_ID,
        },
        production: !variables.APNS_USE_SANDBOX,
      },
    },
    storeLinks: { appStoreUrl: variables.APP_STORE_URL, playStoreUrl: variables.PLAY_STORE_URL },
  };
}

function isPrivateKey(text) {
  try {
    return createPrivateKey(text).asymmetricKeyType === 'ec';
  } catch {
    return false;
  }
}

/** Trims each value, since a pasted secret often ends in a line break. An empty value is unset. */
function parseEnvironment(schema, environment) {
  const entries = Object.keys(schema.shape).map((name) => [
    name,
    environment[name]?.trim() || undefined,
  ]);
  const result = schema.safeParse(Object.fromEntries(entries));
  if (!result.success) {
    const problems = result.error.issues.map(({ path, message }) => `${path[0]}: ${message}`);
    throw new Error(`Invalid configuration. ${problems.join('; ')}`);
  }
  return result.data;
}
